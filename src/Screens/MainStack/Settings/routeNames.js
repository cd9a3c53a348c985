export const SETTINGS_ROUTES = {
  PROFILE_FORM: 'ProfileForm',
  PASSWORD_FORM: 'PasswordForm',
  PIN_FORM: 'PinForm',
  DEVICE_USERS: 'DeviceUsers',
};
