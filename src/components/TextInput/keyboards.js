import {Platform} from 'react-native';

const LITERAL_INPUT = {autoCapitalize: 'none', autoCorrect: false};

export const EMAIL_INPUT = {
  ...LITERAL_INPUT,
  keyboardType: 'email-address',
  autoComplete: 'email',
};
export const CURRENT_PASSWORD_INPUT = {
  ...LITERAL_INPUT,
  isPassword: true,
  autoComplete: 'current-password',
};
export const NEW_PASSWORD_INPUT = {
  ...LITERAL_INPUT,
  isPassword: true,
  autoComplete: 'new-password',
};
export const CODE_INPUT = {autoCapitalize: 'characters', autoCorrect: false};
export const INTEGER_INPUT = {keyboardType: 'number-pad'};

// The iOS decimal pad has no minus sign.
export const SIGNED_DECIMAL_INPUT = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  maxLength: 16,
};
