import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useRequestPasswordResetMutation} from '@api/authApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import {useServerForm} from '@components/Forms/useServerForm';
import {EMAIL_INPUT} from '@components/TextInput/keyboards';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {defineEmail} from '@utils/validation';
import AuthForm from './AuthForm';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import CredentialField from './CredentialField';

const SCHEMA = object({email: defineEmail()});

const ResetPassword = ({route, navigation}) => {
  const {t} = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useServerForm({
    initialValues: {email: route.params.email},
    schema: SCHEMA,
    onSubmit: values => requestReset(values).unwrap(),
  });
  useAnnouncement(form.status.isSaved && t('resetPassword.sentTitle'));
  const backAction = {
    label: t('resetPassword.back'),
    onPress: navigation.goBack,
  };

  if (form.status.isSaved) {
    return (
      <AuthLayout
        icon="email-check-outline"
        title={t('resetPassword.sentTitle')}
        message={t('resetPassword.sentMessage', form.values)}>
        <Banner message={t('resetPassword.sentHint')} />
        <ActionButton {...backAction} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      icon="lock-reset"
      title={t('resetPassword.title')}
      message={t('resetPassword.message')}>
      <AuthForm form={form} submitLabel={t('resetPassword.submit')}>
        <CredentialField
          name="email"
          label={t('signIn.email')}
          {...EMAIL_INPUT}
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </AuthForm>
      <AuthLink {...backAction} />
    </AuthLayout>
  );
};

export default ResetPassword;
