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
import {useClientIds} from '@utils/Hooks/useClientIds';
import {defineOptionalText} from '@utils/validation';
import ErasureEffects from './ErasureEffects';
import {useIsSoleAdmin} from './useIsSoleAdmin';

const SCHEMA = object({note: defineOptionalText(MAX_TEXT_LENGTH)});

const DeletionRequestForm = () => {
  const {t} = useTranslation();
  const isSoleAdmin = useIsSoleAdmin();
  const roleContext = useHasRole('admin') ? 'admin' : undefined;
  const context = isSoleAdmin ? 'soleAdmin' : roleContext;
  const [createRequest] = useCreateDataRequestMutation();
  const addClientIds = useClientIds();
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t('deletionRequest.title')}
      submitLabel={t('deletionRequest.submit', {context})}
      initialValues={{note: ''}}
      schema={SCHEMA}
      onSubmit={({note}) =>
        createRequest(addClientIds({kind: 'erasure', note})).unwrap()
      }
      onSaved={() => closeForm(t('deletionRequest.sent', {context}))}>
      <Banner
        tone={isSoleAdmin ? 'warning' : 'info'}
        message={t('deletionRequest.intro', {context})}
      />
      <ErasureEffects />
      <Card>
        <FormField name="note" multiline label={t('deletionRequest.note')} />
      </Card>
    </FormScreen>
  );
};

export default DeletionRequestForm;
