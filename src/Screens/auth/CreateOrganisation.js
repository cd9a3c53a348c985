import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import {useGetRegistrationStatusQuery} from '@api/authApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import GeofenceFields, {
  EMPTY_GEOFENCE,
  GEOFENCE_RULES,
} from '@components/Forms/GeofenceFields';
import PendingScreen from '@components/States/PendingScreen';
import {
  CODE_INPUT,
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
} from '@components/TextInput/keyboards';
import {useSessionManager} from '@providers/RuntimeContext';
import {
  defineEmail,
  defineNewPassword,
  defineRequiredText,
} from '@utils/validation';

const INITIAL_VALUES = {
  setupCode: '',
  organisationName: '',
  name: '',
  email: '',
  password: '',
  site: {name: '', ...EMPTY_GEOFENCE},
};

const SCHEMA = object({
  organisationName: defineRequiredText(),
  name: defineRequiredText(),
  email: defineEmail(),
  password: defineNewPassword(),
  site: object({name: defineRequiredText(), ...GEOFENCE_RULES}),
});

const SCHEMA_WITH_SETUP_CODE = SCHEMA.shape({setupCode: defineRequiredText()});

const CreateOrganisation = () => {
  const {t} = useTranslation();
  const {registerOrganisation} = useSessionManager();
  const [retrySecret] = useState(() => generateUuid());
  const {data: registration, error, refetch} = useGetRegistrationStatusQuery();
  const title = t('createOrganisation.title');
  if (!registration) {
    return <PendingScreen title={title} error={error} onRetry={refetch} />;
  }
  const {isSetupCodeRequired} = registration;

  return (
    <FormScreen
      title={title}
      submitLabel={title}
      initialValues={INITIAL_VALUES}
      schema={isSetupCodeRequired ? SCHEMA_WITH_SETUP_CODE : SCHEMA}
      onSubmit={values => registerOrganisation({...values, retrySecret})}>
      {isSetupCodeRequired && (
        <FormSection
          title={t('createOrganisation.setupCodeSection')}
          hint={t('createOrganisation.setupCodeHint')}>
          <FormField
            name="setupCode"
            isRequired
            label={t('createOrganisation.setupCode')}
            {...CODE_INPUT}
          />
        </FormSection>
      )}
      <FormSection
        title={t('createOrganisation.account')}
        hint={t('createOrganisation.accountHint')}>
        <FormField
          name="organisationName"
          isRequired
          label={t('createOrganisation.organisationName')}
          autoCapitalize="words"
        />
        <FormField
          name="name"
          isRequired
          label={t('createOrganisation.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormField
          name="email"
          isRequired
          label={t('signIn.email')}
          {...EMAIL_INPUT}
        />
        <FormField
          name="password"
          isRequired
          label={t('signIn.password')}
          hint={t('createOrganisation.passwordHint')}
          {...NEW_PASSWORD_INPUT}
        />
      </FormSection>
      <FormSection
        title={t('createOrganisation.site')}
        hint={t('createOrganisation.siteHint')}>
        <FormField
          name="site.name"
          isRequired
          label={t('createOrganisation.siteName')}
          autoCapitalize="words"
        />
        <GeofenceFields namePrefix="site." />
      </FormSection>
    </FormScreen>
  );
};

export default CreateOrganisation;
