export const EXPIRY_ROUTES = {CERTIFICATE_GROUP: 'CertificateGroup'};
