import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import GeofenceFields, {
  EMPTY_GEOFENCE,
  GEOFENCE_RULES,
} from '@components/Forms/GeofenceFields';
import {EMAIL_INPUT, NEW_PASSWORD_INPUT} from '@components/TextInput/keyboards';
import {useSessionManager} from '@providers/RuntimeContext';
import {
  defineEmail,
  defineNewPassword,
  defineRequiredText,
} from '@utils/validation';

const INITIAL_VALUES = {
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

const CreateOrganisation = () => {
  const {t} = useTranslation();
  const {registerOrganisation} = useSessionManager();

  return (
    <FormScreen
      title={t('createOrganisation.title')}
      submitLabel={t('createOrganisation.title')}
      initialValues={INITIAL_VALUES}
      schema={SCHEMA}
      onSubmit={registerOrganisation}>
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
