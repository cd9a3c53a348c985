import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useSetTemporaryPasswordMutation} from '@api/organisationApi';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {defineTemporaryPassword} from '@utils/validation';
import TemporaryPasswordField, {
  generateTemporaryPassword,
} from './TemporaryPasswordField';

const SCHEMA = object({temporaryPassword: defineTemporaryPassword()});

const TemporaryPasswordForm = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const name = useLookup('user').byId[id]?.name;
  const [temporaryPassword] = useState(generateTemporaryPassword);
  const [setTemporaryPassword] = useSetTemporaryPasswordMutation();
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t('changePassword.temporary')}
      subtitle={name}
      submitLabel={t('temporaryPassword.submit')}
      initialValues={{id, temporaryPassword}}
      schema={SCHEMA}
      onSubmit={values => setTemporaryPassword(values).unwrap()}
      onSaved={() => closeForm(t('temporaryPassword.done', {name}))}>
      <Banner tone="warning" message={t('temporaryPassword.warning', {name})} />
      <Card>
        <TemporaryPasswordField />
      </Card>
    </FormScreen>
  );
};

export default TemporaryPasswordForm;
