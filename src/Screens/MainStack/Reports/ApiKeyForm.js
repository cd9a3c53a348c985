import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import {useCreateApiKeyMutation} from '@api/apiKeysApi';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {getCurrentTime} from '@utils/clock';
import {getLocalMoment} from '@utils/dates';
import {getCalendarDate} from '@utils/periods';
import {defineRequiredText} from '@utils/validation';
import IssuedApiKey from './IssuedApiKey';

const SCHEMA = object({name: defineRequiredText()});
// Null is a key without an expiry date.
const MONTH_COUNTS = [1, 3, 12, null];

const computeExpiryDate = monthCount =>
  monthCount &&
  getCalendarDate(getLocalMoment(getCurrentTime()).add(monthCount, 'months'));

const ApiKeyForm = ({navigation}) => {
  const {t} = useTranslation();
  const [createApiKey] = useCreateApiKeyMutation();
  const [clientId] = useState(() => generateUuid());
  // The secret stays in this screen's state, and out of the navigation state.
  const [issuedKey, setIssuedKey] = useState(null);

  if (issuedKey) {
    return (
      <IssuedApiKey issuedKey={issuedKey} onDone={() => navigation.goBack()} />
    );
  }
  return (
    <FormScreen
      title={t('apiKeys.add')}
      submitLabel={t('apiKeys.submit')}
      initialValues={{name: '', monthCount: 12}}
      schema={SCHEMA}
      onSubmit={({name, monthCount}) =>
        createApiKey({
          clientId,
          name,
          expiresOn: computeExpiryDate(monthCount),
        }).unwrap()
      }
      onSaved={setIssuedKey}>
      <Card>
        <FormField
          name="name"
          isRequired
          label={t('apiKeys.name')}
          hint={t('apiKeys.nameHint')}
        />
        <FormField
          name="monthCount"
          as={ChoiceButtons}
          label={t('apiKeys.lifetime')}
          columnCount={2}
          options={MONTH_COUNTS.map(count => ({
            value: count,
            label: count ? t('apiKeys.months', {count}) : t('apiKeys.noExpiry'),
          }))}
        />
      </Card>
      <Banner message={t('apiKeys.formNotice')} />
    </FormScreen>
  );
};

export default ApiKeyForm;
