import {useTranslation} from 'react-i18next';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useSessionManager} from '@providers/RuntimeContext';
import PasswordChangeFields, {
  PASSWORD_CHANGE_FORM,
} from '@screens/auth/PasswordChangeFields';

const PasswordForm = () => {
  const {t} = useTranslation();
  const {changePassword} = useSessionManager();
  const closeForm = useCloseForm();

  return (
    <FormScreen
      {...PASSWORD_CHANGE_FORM}
      title={t('changePassword.title')}
      submitLabel={t('changePassword.submit')}
      onSubmit={changePassword}
      onSaved={() => closeForm(t('changePassword.done'))}>
      <FormSection
        title={t('changePassword.heading')}
        hint={t('changePassword.hint')}>
        <PasswordChangeFields
          currentPasswordLabel={t('changePassword.current')}
        />
      </FormSection>
    </FormScreen>
  );
};

export default PasswordForm;
