import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {
  useCreateSessionMutation,
  useGetRegistrationStatusQuery,
} from '@api/authApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import {useServerForm} from '@components/Forms/useServerForm';
import {
  CURRENT_PASSWORD_INPUT,
  EMAIL_INPUT,
} from '@components/TextInput/keyboards';
import {ROUTES} from '@constants/routeNames';
import {useSessionManager} from '@providers/RuntimeContext';
import {describeError} from '@utils/describeError';
import {defineEmail, definePassword} from '@utils/validation';
import AuthLayout from './AuthLayout';

const SCHEMA = object({email: defineEmail(), password: definePassword()});

const SignIn = ({navigation}) => {
  const {t} = useTranslation();
  const {startSession} = useSessionManager();
  const isExpired = useSelector(state => state.session.isExpired);
  const {data: registration} = useGetRegistrationStatusQuery();
  const [createSession] = useCreateSessionMutation();
  const form = useServerForm({
    initialValues: {email: '', password: ''},
    schema: SCHEMA,
    onSubmit: credentials =>
      createSession(credentials).unwrap().then(startSession),
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout title={t('common.appName')} message={t('signIn.tagline')}>
        {isExpired && (
          <Banner tone="warning" message={t('errors.session_ended')} />
        )}
        <Card>
          <FormField name="email" label={t('signIn.email')} {...EMAIL_INPUT} />
          <FormField
            name="password"
            label={t('signIn.password')}
            {...CURRENT_PASSWORD_INPUT}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          {form.status.error && (
            <Banner tone="danger" message={describeError(form.status.error)} />
          )}
          <ActionButton
            label={t('signIn.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Card>
        {registration?.isOpen !== false && (
          <ActionButton
            variant="secondary"
            icon="domain-plus"
            label={t('createOrganisation.title')}
            onPress={() => navigation.navigate(ROUTES.CREATE_ORGANISATION)}
          />
        )}
      </AuthLayout>
    </FormikProvider>
  );
};

export default SignIn;
