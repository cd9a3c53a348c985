import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useRequestLoanMutation} from '@api/loansApi';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import AssetPickerField from '@screens/MainStack/Assets/AssetPickerField';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {defineOptionalText, defineRequiredChoice} from '@utils/validation';
import DueBackField from '../DueBackField';
import {defineDueAt, getPresetDueAt} from '../dueDates';

const SCHEMA = object({
  assetId: defineRequiredChoice(),
  dueAt: defineDueAt(),
  note: defineOptionalText(MAX_TEXT_LENGTH),
});

const RequestFields = ({defaultTimeZone}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', useFormikContext().values.assetId);
  const timeZone =
    useLookup('site').byId[asset?.siteId]?.timeZone ?? defaultTimeZone;
  return (
    <>
      <Card>
        <FormField
          name="assetId"
          as={AssetPickerField}
          label={t('loans.equipment')}
          isRequired
          status="available"
        />
      </Card>
      <Card>
        <FormField name="dueAt" as={DueBackField} timeZone={timeZone} />
        <FormField name="note" label={t('loanRequest.note')} multiline />
      </Card>
    </>
  );
};

const RequestEquipment = ({route, navigation}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [requestLoan] = useRequestLoanMutation();
  const defaultTimeZone = useLookup('site').list[0]?.timeZone;
  const [initialValues] = useState({
    assetId: route.params?.assetId ?? '',
    dueAt: getPresetDueAt('today', defaultTimeZone),
    note: '',
  });

  const finishRequest = () => {
    showSuccess(t('loanRequest.sent'));
    navigation.goBack();
  };

  return (
    <FormScreen
      title={t('loanRequest.formTitle')}
      submitLabel={t('loanRequest.submit')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={values => requestLoan(values).unwrap()}
      onSaved={finishRequest}>
      <RequestFields defaultTimeZone={defaultTimeZone} />
    </FormScreen>
  );
};

export default RequestEquipment;
