import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {string} from 'yup';
import LinkButton from '@components/Buttons/LinkButton';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import UserDetailsFields from '@components/Forms/UserDetailsFields';
import {EMAIL_INPUT} from '@components/TextInput/keyboards';
import {isOutsideBorrower, USER_DETAILS_SCHEMA} from '@domain/borrowers';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {ROLES} from '@utils/roles';
import {buildRecordOptions} from '@utils/text';
import {defineEmail, defineTemporaryPassword} from '@utils/validation';
import JoinMethodSection from './JoinMethodSection';
import {USER_ROUTES} from './routeNames';
import {generateTemporaryPassword} from './TemporaryPasswordField';
import {useUserSave} from './useUserSave';

const SCHEMA = USER_DETAILS_SCHEMA.shape({
  email: defineEmail(),
  temporaryPassword: string().when('joinMethod', {
    is: 'password',
    then: defineTemporaryPassword,
    otherwise: schema => schema.strip(),
  }),
});

const buildInitialValues = user => {
  if (user) {
    const {storedName, email, company, phone, role, teamIds} = user;
    return {
      name: storedName,
      email: email ?? '',
      company,
      phone,
      role,
      teamIds,
    };
  }
  return {
    name: '',
    email: '',
    company: '',
    phone: '',
    role: 'staff',
    teamIds: [],
    joinMethod: 'invitation',
    temporaryPassword: generateTemporaryPassword(),
  };
};

const getTextKeys = user => {
  if (isOutsideBorrower(user)) {
    return {title: 'borrower.giveSignIn', submit: 'borrower.invite'};
  }
  return user
    ? {title: 'personForm.editTitle', submit: 'common.save'}
    : {title: 'personForm.addTitle', submit: 'personForm.addTitle'};
};

const UserForm = ({route, navigation}) => {
  const {t} = useTranslation();
  const user = useLookup('user').byId[route.params?.id];
  const isCurrentUser = useCurrentUser().id === user?.id;
  const teams = useLookup('team').list;
  const [initialValues] = useState(() => buildInitialValues(user));
  const textKeys = getTextKeys(user);
  const submitUser = useUserSave(user?.id, initialValues);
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
      title={t(textKeys.title)}
      submitLabel={t(textKeys.submit)}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={submitUser}
      onSaved={handleSaved}>
      <FormSection title={t('personForm.details')}>
        <UserDetailsFields>
          <FormField
            name="email"
            isRequired
            label={t('signIn.email')}
            {...EMAIL_INPUT}
            autoComplete="off"
          />
          {!user && (
            <LinkButton
              label={t('borrower.addInstead')}
              style={styles.borrowerButton}
              onPress={() => navigation.replace(USER_ROUTES.BORROWER_FORM)}
            />
          )}
        </UserDetailsFields>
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

const styles = StyleSheet.create({
  borrowerButton: {alignSelf: 'flex-start', marginVertical: -10},
});
