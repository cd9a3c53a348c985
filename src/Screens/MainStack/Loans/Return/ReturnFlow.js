import {useState} from 'react';
import {EMPTY_CONDITION} from '@domain/inspectionRules';
import PendingScreen from '@components/States/PendingScreen';
import {useSyncEngine} from '@providers/AccountContext';
import {listOpenLoans} from '@sync/queries/loans';
import {useDraft} from '@utils/Hooks/useDraft';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import ConditionsStep from '../Signing/ConditionsStep';
import StepFlow from '../Signing/StepFlow';
import OtherLoansCard from './OtherLoansCard';
import {
  buildReturnEntry,
  buildReturnItem,
  createReturnDraft,
  getReturnDraftKey,
} from '@domain/returnDraft';
import ReturnSignatureStep from './ReturnSignatureStep';

const STEPS = ['condition', 'signature'];

/** `onFinished` receives the returned loans. */
const ReturnFlow = ({
  title,
  loan: {id: loanId, borrowerUserId},
  onFinished,
}) => {
  const {database} = useSyncEngine();
  const [step, setStep] = useState(STEPS[0]);
  const draftState = useDraft(getReturnDraftKey(loanId), createReturnDraft);
  const {draft, updateDraft, submitDraft} = draftState;
  const borrowerLoans = useLocalQuery(listOpenLoans, {borrowerUserId});
  const firstLoan = borrowerLoans?.find(loan => loan.id === loanId);
  if (!draft || !firstLoan) {
    return <PendingScreen title={title} />;
  }

  const otherLoans = borrowerLoans.filter(loan => loan !== firstLoan);
  const isSelected = loan => draft.additionalLoanIds.includes(loan.id);
  const items = [firstLoan, ...otherLoans.filter(isSelected)].map(loan =>
    buildReturnItem(loan, draft.conditionsById[loan.id] ?? EMPTY_CONDITION),
  );

  const submitReturns = async (signature, signerId) => {
    const entries = await Promise.all(
      items.map(async item => {
        const assetLoans = await listOpenLoans(database, {
          assetId: item.assetId,
        });
        return buildReturnEntry(item, {signature, signerId, assetLoans});
      }),
    );
    await submitDraft(entries);
    onFinished(items.map(item => ({...item, returnCondition: item.condition})));
  };

  return (
    <StepFlow
      title={title}
      steps={STEPS}
      step={step}
      onStepChange={setStep}
      assetIds={items.map(item => item.assetId)}
      draftState={draftState}
      hasEdits={Object.keys(draft.conditionsById).length > 0}>
      {step === 'condition' ? (
        <ConditionsStep
          items={items}
          updateDraft={updateDraft}
          footer={
            <OtherLoansCard
              loans={otherLoans}
              selectedIds={draft.additionalLoanIds}
              onChange={additionalLoanIds =>
                updateDraft(() => ({additionalLoanIds}))
              }
            />
          }
          onContinue={() => setStep('signature')}
        />
      ) : (
        <ReturnSignatureStep items={items} onSubmit={submitReturns} />
      )}
    </StepFlow>
  );
};

export default ReturnFlow;
