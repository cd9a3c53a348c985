export const PRIVACY_ROUTES = {
  DATA_REQUESTS: 'DataRequests',
  DATA_REQUEST_DETAIL: 'DataRequestDetail',
  DATA_REQUEST_FORM: 'DataRequestForm',
  DELETION_REQUEST_FORM: 'DeletionRequestForm',
  PRIVACY_NOTICE: 'PrivacyNotice',
  RETENTION: 'Retention',
};
