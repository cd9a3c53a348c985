export const API_KEYS_ROUTE = 'ApiKeys';
export const API_KEY_FORM_ROUTE = 'ApiKeyForm';
