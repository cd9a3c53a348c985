export const CERTIFICATE_TYPE_FORM_ROUTE = 'CertificateTypeForm';
