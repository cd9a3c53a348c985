import {randomBytes} from '@noble/hashes/utils.js';
import {useTranslation} from 'react-i18next';
import FormField from '@components/Forms/FormField';

// 32 characters, without the easily confused 0, o, 1 and l.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

const generateGroup = () =>
  Array.from(
    randomBytes(GROUP_LENGTH),
    byte => ALPHABET[byte % ALPHABET.length],
  ).join('');

export const generateTemporaryPassword = () =>
  Array.from({length: GROUP_COUNT}, generateGroup).join('-');

/** The text is visible, because the Admin has to pass it on. */
const TemporaryPasswordField = () => {
  const {t} = useTranslation();
  return (
    <FormField
      name="temporaryPassword"
      isRequired
      label={t('changePassword.temporary')}
      hint={t('temporaryPassword.hint')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
};

export default TemporaryPasswordField;
