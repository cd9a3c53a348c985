import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerForm} from '@components/Forms/useServerForm';
import {useSessionManager} from '@providers/RuntimeContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import AuthForm from './AuthForm';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import PasswordChangeFields, {
  PASSWORD_CHANGE_FORM,
} from './PasswordChangeFields';

const ReplaceTemporaryPassword = () => {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const [endSession] = useAsyncAction(sessionManager.endSession);
  // Null after a relaunch.
  const [temporaryPassword] = useState(sessionManager.getTemporaryPassword);
  const form = useServerForm({
    schema: PASSWORD_CHANGE_FORM.schema,
    initialValues: {
      ...PASSWORD_CHANGE_FORM.initialValues,
      currentPassword: temporaryPassword ?? '',
    },
    onSubmit: sessionManager.changePassword,
  });

  return (
    <AuthLayout
      title={t('changePassword.temporaryTitle')}
      message={t('changePassword.temporaryMessage')}>
      <AuthForm form={form} submitLabel={t('changePassword.submit')}>
        <PasswordChangeFields
          currentPasswordLabel={
            temporaryPassword ? null : t('changePassword.temporary')
          }
        />
      </AuthForm>
      <AuthLink
        label={t('settings.signOut')}
        disabled={form.isSubmitting}
        onPress={endSession}
      />
    </AuthLayout>
  );
};

export default ReplaceTemporaryPassword;
