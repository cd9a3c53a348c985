export const PEOPLE_ROUTES = {
  PERSON_DETAIL: 'PersonDetail',
  PERSON_FORM: 'PersonForm',
  TEMPORARY_PASSWORD_FORM: 'TemporaryPasswordForm',
  DEACTIVATE_PERSON: 'DeactivatePerson',
};
