import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useGetLoanQuery, useWriteOffLoanMutation} from '@api/loansApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import IconCircle from '@components/Icons/IconCircle';
import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '@constants/limits';
import {useClientIds} from '@utils/Hooks/useClientIds';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import {
  defineOptionalText,
  defineRequiredChoice,
  defineRequiredText,
} from '@utils/validation';
import {WRITE_OFF_ICONS} from '../writeOffIcons';

const SCHEMA = object({
  outcome: defineRequiredChoice(),
  note: defineRequiredText(MAX_TEXT_LENGTH),
  reference: defineOptionalText(MAX_NAME_LENGTH),
});
const INITIAL_VALUES = {outcome: '', note: '', reference: ''};

const WriteOffLoan = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const closeForm = useCloseForm();
  const addClientIds = useClientIds();
  const [writeOffLoan] = useWriteOffLoanMutation();
  const {record: loan} = useClosableRecord('loan', id, useGetLoanQuery);
  const asset = useLocalRecord('asset', loan?.assetId);
  const outcomeOptions = Object.entries(WRITE_OFF_ICONS).map(
    ([value, icon]) => ({
      value,
      label: t(`loans.badges.${value}`),
      hint: t(`writeOff.outcomeHints.${value}`),
      leading: <IconCircle icon={icon} size={38} />,
    }),
  );

  const submitWriteOff = values =>
    writeOffLoan({id, ...addClientIds(values)}).unwrap();

  return (
    <FormScreen
      title={t('routes.WriteOffLoan')}
      subtitle={joinDetails(asset?.name, asset?.assetTag)}
      submitLabel={t('writeOff.submit')}
      initialValues={INITIAL_VALUES}
      schema={SCHEMA}
      onSubmit={submitWriteOff}
      onSaved={() => closeForm(t('writeOff.saved'))}>
      <FormSection title={t('writeOff.outcome')} hint={t('writeOff.hint')}>
        <FormField
          name="outcome"
          as={RadioListField}
          groupLabel={t('writeOff.outcome')}
          options={outcomeOptions}
        />
      </FormSection>
      <FormSection title={t('writeOff.details')}>
        <FormField
          name="note"
          label={t('writeOff.note')}
          hint={t('writeOff.noteHint')}
          isRequired
          multiline
        />
        <FormField
          name="reference"
          label={t('writeOff.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
    </FormScreen>
  );
};

export default WriteOffLoan;
