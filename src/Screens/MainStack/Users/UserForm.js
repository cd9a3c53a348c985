import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useSaveUserMutation} from '@api/organisationApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {EMAIL_INPUT} from '@components/TextInput/keyboards';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {ROLES} from '@utils/roles';
import {buildRecordOptions} from '@utils/text';
import {
  defineEmail,
  defineNewPassword,
  defineRequiredText,
} from '@utils/validation';
import JoinMethodSection from './JoinMethodSection';
import {generateTemporaryPassword} from './TemporaryPasswordField';

const SCHEMA = object({
  name: defineRequiredText(),
  email: defineEmail(),
  temporaryPassword: string().when('joinMethod', {
    is: 'password',
    then: defineNewPassword,
    otherwise: schema => schema.strip(),
  }),
});

const buildInitialValues = user => {
  if (user) {
    const {id, name, email, role, teamIds} = user;
    return {id, name, email, role, teamIds};
  }
  return {
    name: '',
    email: '',
    role: 'staff',
    teamIds: [],
    joinMethod: 'invitation',
    temporaryPassword: generateTemporaryPassword(),
  };
};

const UserForm = ({route}) => {
  const {t} = useTranslation();
  const user = useLookup('user').byId[route.params?.id];
  const isCurrentUser = useCurrentUser().id === user?.id;
  const teams = useLookup('team').list;
  const [initialValues] = useState(() => buildInitialValues(user));
  const [saveUser] = useSaveUserMutation();
  const closeForm = useCloseForm();

  const handleSaved = ({name, email, status}) => {
    const wasInvited = status === 'invited' && email !== initialValues.email;
    closeForm(
      t(wasInvited ? 'personForm.invited' : 'organisation.saved', {
        name,
        email,
      }),
    );
  };

  return (
    <FormScreen
      title={t(user ? 'personForm.editTitle' : 'personForm.addTitle')}
      submitLabel={t(user ? 'common.save' : 'personForm.addTitle')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={({joinMethod, ...values}) => saveUser(values).unwrap()}
      onSaved={handleSaved}>
      <FormSection title={t('personForm.details')}>
        <FormField
          name="name"
          isRequired
          label={t('personForm.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          name="email"
          isRequired
          label={t('signIn.email')}
          {...EMAIL_INPUT}
          autoComplete="off"
        />
        {teams.length > 0 && (
          <FormField
            name="teamIds"
            as={SelectField}
            label={t('people.teams')}
            placeholder={t('people.noTeam')}
            options={buildRecordOptions(teams)}
          />
        )}
      </FormSection>
      <FormSection
        title={t('people.role')}
        hint={isCurrentUser && t('personForm.ownRoleHint')}>
        <FormField
          name="role"
          as={RadioListField}
          groupLabel={t('people.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`roles.${value}`),
            hint: t(`people.roleHints.${value}`),
          }))}
        />
      </FormSection>
      {!user && <JoinMethodSection />}
    </FormScreen>
  );
};

export default UserForm;
