import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useCreateDataRequestMutation} from '@api/privacyApi';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {useHasRole} from '@providers/AccountContext';
import {defineOptionalText} from '@utils/validation';
import ErasureEffects from './ErasureEffects';

const SCHEMA = object({note: defineOptionalText(MAX_TEXT_LENGTH)});

const DeletionRequestForm = () => {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const [createRequest] = useCreateDataRequestMutation();
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t('deletionRequest.title')}
      submitLabel={t('deletionRequest.submit')}
      initialValues={{note: ''}}
      schema={SCHEMA}
      onSubmit={({note}) => createRequest({kind: 'erasure', note}).unwrap()}
      onSaved={() => closeForm(t('deletionRequest.sent'))}>
      <Banner
        message={t(
          isAdmin ? 'deletionRequest.adminIntro' : 'deletionRequest.intro',
        )}
      />
      <ErasureEffects />
      <Card>
        <FormField name="note" multiline label={t('deletionRequest.note')} />
      </Card>
    </FormScreen>
  );
};

export default DeletionRequestForm;
