import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useGetLoanConflictQuery, useSettleLoanMutation} from '@api/loansApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails, joinLines} from '@utils/text';
import {defineRequiredChoice, defineRequiredText} from '@utils/validation';
import EvidenceColumns from '../EvidenceColumns';
import HolderField, {NO_HOLDER} from './HolderField';
import SignedCondition from './SignedCondition';

const SCHEMA = object({
  keptLoanId: defineRequiredChoice(),
  note: defineRequiredText(MAX_TEXT_LENGTH),
});
const INITIAL_VALUES = {keptLoanId: '', note: ''};

/** Keeps the loans after their conflict ends, so the form stays mounted until its save finishes. */
const useConflictingLoans = loanId => {
  const {data, error, refetch} = useGetLoanConflictQuery(loanId);
  const [loans, setLoans] = useState(null);
  if (data?.loans.length > 0 && data.loans !== loans) {
    setLoans(data.loans);
  }
  return {loans, error: data ? {code: 'loan_already_settled'} : error, refetch};
};

const SettleLoans = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const sitesById = useLookup('site').byId;
  const [settleLoan] = useSettleLoanMutation();
  const {loans, error, refetch} = useConflictingLoans(route.params.id);
  const asset = useLocalRecord('asset', loans?.[0].assetId);
  if (!loans) {
    return (
      <PendingScreen
        title={t('routes.SettleLoans')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const openLoans = loans.filter(loan => !loan.returnedAt);

  const describePeriod = ({outAt, returnedAt, siteId}) => {
    const timeZone = sitesById[siteId]?.timeZone;
    return joinLines(
      formatDateTime(outAt, timeZone),
      returnedAt
        ? t('settleLoans.ended', {when: formatDateTime(returnedAt, timeZone)})
        : t('settleLoans.open'),
    );
  };

  const submitSettlement = ({keptLoanId, note}) =>
    settleLoan({
      id: openLoans[0].id,
      loanIds: loans.map(loan => loan.id),
      keptLoanId: keptLoanId === NO_HOLDER ? null : keptLoanId,
      note,
    }).unwrap();

  return (
    <FormScreen
      title={t('routes.SettleLoans')}
      subtitle={joinDetails(asset?.name, asset?.assetTag)}
      submitLabel={t('routes.SettleLoans')}
      initialValues={INITIAL_VALUES}
      schema={SCHEMA}
      onSubmit={submitSettlement}
      onSaved={() => closeForm(t('settleLoans.saved'))}>
      <FormSection title={t('settleLoans.records')}>
        <EvidenceColumns>
          {loans.map(loan => (
            <SignedCondition
              key={loan.id}
              label={describePeriod(loan)}
              condition={loan.outCondition}
              signatureKey={loan.outSignatureKey}
              signerId={loan.borrowerUserId}
            />
          ))}
        </EvidenceColumns>
      </FormSection>
      <FormSection
        title={t('settleLoans.question')}
        hint={t('settleLoans.hint')}>
        <FormField name="keptLoanId" as={HolderField} loans={openLoans} />
        <FormField
          name="note"
          label={t('settleLoans.note')}
          hint={t('settleLoans.noteHint')}
          isRequired
          multiline
        />
      </FormSection>
    </FormScreen>
  );
};

export default SettleLoans;
