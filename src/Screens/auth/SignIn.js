import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {useGetRegistrationStatusQuery} from '@api/authApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import {useServerForm} from '@components/Forms/useServerForm';
import {
  CURRENT_PASSWORD_INPUT,
  EMAIL_INPUT,
} from '@components/TextInput/keyboards';
import {ROUTES} from '@constants/routeNames';
import {useSessionManager} from '@providers/RuntimeContext';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import {defineEmail, definePassword} from '@utils/validation';
import AuthForm from './AuthForm';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import CredentialField from './CredentialField';
import {useUnmountSignal} from './useUnmountSignal';

const SCHEMA = object({email: defineEmail(), password: definePassword()});

const SignIn = ({navigation, linkedEmail}) => {
  const {t} = useTranslation();
  const {signInUser} = useSessionManager();
  const isExpired = useSelector(state => state.session.isExpired);
  const isShared = useSelector(selectIsShared);
  const {data: registration} = useGetRegistrationStatusQuery();
  const getSignal = useUnmountSignal();
  const form = useServerForm({
    initialValues: {email: '', password: ''},
    schema: SCHEMA,
    onSubmit: credentials => signInUser(credentials, {signal: getSignal()}),
  });
  const {setFieldValue} = form;
  const passwordInputRef = useRef(null);

  useEffect(() => {
    if (linkedEmail) {
      setFieldValue('email', linkedEmail);
    }
  }, [linkedEmail, setFieldValue]);

  return (
    <AuthLayout
      title={t(isShared ? 'sharedMode.joinTitle' : 'common.appName')}
      message={t(isShared ? 'sharedMode.joinMessage' : 'signIn.tagline')}>
      {isExpired && !isShared && (
        <Banner
          isAnnounced
          tone="warning"
          message={t('errors.session_ended')}
        />
      )}
      <AuthForm form={form} submitLabel={t('signIn.submit')}>
        <CredentialField
          name="email"
          label={t('signIn.email')}
          {...EMAIL_INPUT}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInputRef.current.focus()}
        />
        <CredentialField
          ref={passwordInputRef}
          name="password"
          label={t('signIn.password')}
          {...CURRENT_PASSWORD_INPUT}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </AuthForm>
      <AuthLink
        label={t('signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate(ROUTES.RESET_PASSWORD, {email: form.values.email})
        }
      />
      {isShared && (
        <ActionButton
          variant="secondary"
          label={t('roster.back')}
          onPress={navigation.goBack}
        />
      )}
      {!isShared && registration?.isOpen !== false && (
        <ActionButton
          variant="secondary"
          icon="domain-plus"
          label={t('createOrganisation.title')}
          onPress={() => navigation.navigate(ROUTES.CREATE_ORGANISATION)}
        />
      )}
    </AuthLayout>
  );
};

export default SignIn;
