export const QUALIFICATION_TYPE_FORM_ROUTE = 'QualificationTypeForm';
