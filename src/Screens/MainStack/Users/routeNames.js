export const USER_ROUTES = {
  USER_FORM: 'UserForm',
  BORROWER_FORM: 'BorrowerForm',
  TEMPORARY_PASSWORD_FORM: 'TemporaryPasswordForm',
  DEACTIVATE_USER: 'DeactivateUser',
};
