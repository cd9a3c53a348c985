import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useExtendLoanMutation} from '@api/loansApi';
import DateTimeField from '@components/Forms/DateTimeField';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {formatDateTime, getLocalMoment, isPast} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {defineOptionalText} from '@utils/validation';
import {defineDueAt, getPresetDueAt} from '../dueDates';
import {useLoanLookups} from '../useLoanLookups';

const SCHEMA = object({
  dueAt: defineDueAt(),
  reason: defineOptionalText(MAX_TEXT_LENGTH),
});

const suggestDueAt = ({dueAt}, timeZone) =>
  isPast(dueAt)
    ? getPresetDueAt('tomorrow', timeZone)
    : getLocalMoment(dueAt, timeZone).add(1, 'day').toISOString();

const ExtensionForm = ({loan, onSaved}) => {
  const {t} = useTranslation();
  const [extendLoan] = useExtendLoanMutation();
  const asset = useLocalRecord('asset', loan.assetId);
  const {borrowerName, timeZone} = useLoanLookups(loan);
  const [initialValues] = useState({
    dueAt: suggestDueAt(loan, timeZone),
    reason: '',
  });
  return (
    <FormScreen
      title={t('routes.ExtendLoan')}
      subtitle={borrowerName}
      submitLabel={t('routes.ExtendLoan')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={values => extendLoan({id: loan.id, ...values}).unwrap()}
      onSaved={onSaved}>
      <FormSection
        title={asset?.name}
        hint={t('extendLoan.hint', {
          when: formatDateTime(loan.dueAt, timeZone),
        })}>
        <FormField
          name="dueAt"
          as={DateTimeField}
          label={t('extendLoan.dueAt')}
          isRequired
          minimum={loan.dueAt}
          timeZone={timeZone}
        />
        <FormField name="reason" label={t('extendLoan.reason')} multiline />
      </FormSection>
    </FormScreen>
  );
};

const ExtendLoan = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const loan = useLocalRecord('loan', route.params.id);

  return loan ? (
    <ExtensionForm
      loan={loan}
      onSaved={() => closeForm(t('extendLoan.saved'))}
    />
  ) : (
    <PendingScreen
      title={t('routes.ExtendLoan')}
      error={loan === null && {code: 'loan_already_returned'}}
    />
  );
};

export default ExtendLoan;
