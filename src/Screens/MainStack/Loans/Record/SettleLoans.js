import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useSettleLoanMutation} from '@api/loansApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {useLookup} from '@providers/LookupProvider';
import {listOpenLoans} from '@sync/queries/loans';
import {formatDateTime} from '@utils/dates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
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
const useConflictingLoans = assetId => {
  const openLoans = useLocalQuery(listOpenLoans, {assetId});
  const [loans, setLoans] = useState(null);
  if (openLoans !== loans && openLoans?.some(loan => loan.hasConflict)) {
    setLoans(openLoans);
  }
  return {loans, isLoaded: Boolean(openLoans)};
};

const SettleLoans = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const sitesById = useLookup('site').byId;
  const [settleLoan] = useSettleLoanMutation();
  const {loans, isLoaded} = useConflictingLoans(route.params.assetId);
  if (!loans) {
    return (
      <PendingScreen
        title={t('routes.SettleLoans')}
        error={isLoaded && {code: 'loan_already_settled'}}
      />
    );
  }

  const {id, asset} = loans.find(loan => loan.hasConflict);

  const submitSettlement = ({keptLoanId, note}) =>
    settleLoan({
      id,
      keptLoanId: keptLoanId === NO_HOLDER ? null : keptLoanId,
      note,
    }).unwrap();

  return (
    <FormScreen
      title={t('routes.SettleLoans')}
      subtitle={joinDetails(asset.name, asset.assetTag)}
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
              label={formatDateTime(
                loan.outAt,
                sitesById[loan.siteId]?.timeZone,
              )}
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
        <FormField name="keptLoanId" as={HolderField} loans={loans} />
        <FormField
          name="note"
          label={t('settleLoans.note')}
          isRequired
          multiline
        />
      </FormSection>
    </FormScreen>
  );
};

export default SettleLoans;
