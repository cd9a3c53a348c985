import {useTranslation} from 'react-i18next';
import {object, ref} from 'yup';
import {
  CURRENT_PASSWORD_INPUT,
  NEW_PASSWORD_INPUT,
} from '@components/TextInput/keyboards';
import i18n from '@translations/i18n';
import {defineNewPassword, definePassword} from '@utils/validation';
import CredentialField from './CredentialField';

export const PASSWORD_CHANGE_FORM = {
  initialValues: {currentPassword: '', newPassword: '', confirmation: ''},
  schema: object({
    currentPassword: definePassword(),
    newPassword: defineNewPassword(),
    confirmation: definePassword().oneOf(
      [ref('newPassword')],
      i18n.t('changePassword.mismatch'),
    ),
  }),
};

/** A null `currentPasswordLabel` omits the field of the current password. */
const PasswordChangeFields = ({currentPasswordLabel}) => {
  const {t} = useTranslation();
  return (
    <>
      {currentPasswordLabel !== null && (
        <CredentialField
          name="currentPassword"
          isRequired
          label={currentPasswordLabel}
          {...CURRENT_PASSWORD_INPUT}
        />
      )}
      <CredentialField
        name="newPassword"
        isRequired
        label={t('changePassword.new')}
        hint={t('createOrganisation.passwordHint')}
        {...NEW_PASSWORD_INPUT}
      />
      <CredentialField
        name="confirmation"
        isRequired
        label={t('changePassword.confirmation')}
        {...NEW_PASSWORD_INPUT}
      />
    </>
  );
};

export default PasswordChangeFields;
