import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useRequestLoanMutation} from '@api/loansApi';
import UnauthorisedBanner from '@components/Banners/UnauthorisedBanner';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import AssetPickerField from '@components/Assets/AssetPickerField';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {defineOptionalText, defineRequiredChoice} from '@utils/validation';
import DueBackField from '../DueBackField';
import {defineDueAt, getPresetDueAt} from '@domain/loanDueDates';

const SCHEMA = object({
  assetId: defineRequiredChoice(),
  dueAt: defineDueAt(),
  note: defineOptionalText(MAX_TEXT_LENGTH),
});

const RequestFields = () => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', useFormikContext().values.assetId);
  const timeZone = useSiteTimeZone(asset?.siteId);
  return (
    <>
      <UnauthorisedBanner asset={asset} />
      <Card>
        <FormField
          name="assetId"
          as={AssetPickerField}
          label={t('loans.equipment')}
          isRequired
          isForLoan
        />
      </Card>
      <Card>
        <FormField name="dueAt" as={DueBackField} timeZone={timeZone} />
        <FormField name="note" label={t('loanRequest.note')} multiline />
      </Card>
    </>
  );
};

const RequestEquipment = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const [requestLoan] = useRequestLoanMutation();
  const defaultTimeZone = useSiteTimeZone();
  const [initialValues] = useState({
    assetId: route.params?.assetId ?? '',
    dueAt: getPresetDueAt('today', defaultTimeZone),
    note: '',
  });

  return (
    <FormScreen
      title={t('loanRequest.formTitle')}
      submitLabel={t('loanRequest.submit')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={values => requestLoan(values).unwrap()}
      onSaved={() => closeForm(t('loanRequest.sent'))}>
      <RequestFields />
    </FormScreen>
  );
};

export default RequestEquipment;
