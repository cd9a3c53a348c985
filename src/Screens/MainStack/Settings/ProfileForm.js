import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useUpdateProfileMutation} from '@api/authApi';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useCurrentUser} from '@providers/AccountContext';
import UserFactsCard from '@screens/MainStack/Users/UserFactsCard';
import {defineRequiredText} from '@utils/validation';

const SCHEMA = object({name: defineRequiredText()});

const ProfileForm = () => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t('profile.title')}
      submitLabel={t('common.save')}
      initialValues={{name: user.name}}
      schema={SCHEMA}
      onSubmit={(_values, changes) => updateProfile(changes).unwrap()}
      onSaved={() => closeForm(t('profile.saved'))}>
      <Card>
        <FormField
          name="name"
          isRequired
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
      </Card>
      <UserFactsCard user={user} />
      <Banner message={t('profile.managedHint')} />
    </FormScreen>
  );
};

export default ProfileForm;
