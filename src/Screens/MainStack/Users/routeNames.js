export const USER_ROUTES = {
  USER_FORM: 'UserForm',
  TEMPORARY_PASSWORD_FORM: 'TemporaryPasswordForm',
  DEACTIVATE_USER: 'DeactivateUser',
};
