import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useExtendLoanMutation} from '@api/loansApi';
import Card from '@components/Cards/Card';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import DateTimeField from '@components/Forms/DateTimeField';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {formatDateTime, getLocalMoment, isPast} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {defineOptionalText} from '@utils/validation';
import {defineDueAt, getPresetDueAt} from '@domain/loanDueDates';
import ExtensionOverrideCard from '../Bookings/ExtensionOverrideCard';
import AssetRow from '../Signing/AssetRow';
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
    overrideReservation: false,
  });
  return (
    <FormScreen
      title={t('routes.ExtendLoan')}
      submitLabel={t('routes.ExtendLoan')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={values => extendLoan({id: loan.id, ...values}).unwrap()}
      onSaved={onSaved}>
      <SectionCard>
        {asset && <AssetRow asset={asset} />}
        <DetailRow label={t('loans.borrower')} value={borrowerName} />
        <DetailRow
          label={t('loans.dueBack')}
          value={formatDateTime(loan.dueAt, timeZone)}
        />
      </SectionCard>
      <Card>
        <FormField
          name="dueAt"
          as={DateTimeField}
          label={t('extendLoan.dueAt')}
          hint={t('extendLoan.hint')}
          isRequired
          minimum={loan.dueAt}
          timeZone={timeZone}
        />
        <FormField name="reason" label={t('extendLoan.reason')} multiline />
      </Card>
      {asset && (
        <ExtensionOverrideCard loan={loan} asset={asset} timeZone={timeZone} />
      )}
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
