import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import {describeUnavailability, isUnserviceable} from '@domain/loanRules';
import ConditionsStep from '../Signing/ConditionsStep';
import SignatureStep from '../Signing/SignatureStep';
import StepFlow from '../Signing/StepFlow';
import WithdrawSheet from '../Signing/WithdrawSheet';
import AssetWarnings from './AssetWarnings';
import TermsCard from './TermsCard';
import TermsStep from './TermsStep';
import {useHandoverTitle} from './useHandoverTitle';

const STEPS = ['terms', 'condition', 'signature'];
// An approved request has already fixed the terms.
const REQUESTED_LOAN_STEPS = ['condition', 'signature'];

/** `handover` is the result of `useHandover`. `onFinished` receives the props of `LendResult`. */
const LendFlow = ({handover, onFinished}) => {
  const {t} = useTranslation();
  const title = useHandoverTitle();
  const {items, terms, timeZone, updateDraft} = handover;
  const steps = terms.loanRequestId ? REQUESTED_LOAN_STEPS : STEPS;
  const [step, setStep] = useState(steps[0]);
  const withdrawSheet = useSheet();
  if (items.length === 0 && step !== steps[0]) {
    setStep(steps[0]);
  }

  const unserviceableItems = items.filter(item =>
    isUnserviceable(item.condition),
  );
  const disabledReason = items
    .map(item => describeUnavailability(item.asset))
    .find(Boolean);

  const [removeAssets] = useAsyncAction(async removedIds => {
    const assetIds = terms.assetIds.filter(id => !removedIds.includes(id));
    if (assetIds.length > 0) {
      updateDraft(() => ({assetIds}));
    } else {
      await handover.discardDraft();
      onFinished({responses: Promise.resolve([]), terms, timeZone});
    }
  });

  const submitLoans = async signature => {
    const {responses} = await handover.submitHandover(signature);
    onFinished({responses, terms, timeZone});
  };

  const warnings = (
    <AssetWarnings items={items} timeZone={timeZone} onRemove={removeAssets} />
  );

  return (
    <StepFlow
      title={title}
      steps={steps}
      step={step}
      onStepChange={setStep}
      isResumed={handover.isResumed}
      hasEdits={handover.hasEdits}
      items={items}
      removedItems={handover.removedItems}
      discardDraft={handover.discardDraft}>
      {step === 'terms' && (
        <TermsStep
          handover={handover}
          disabledReason={disabledReason}
          onContinue={() => setStep('condition')}>
          {warnings}
        </TermsStep>
      )}
      {step === 'condition' && (
        <ConditionsStep
          items={items}
          updateDraft={updateDraft}
          disabledReason={disabledReason}
          onContinue={
            unserviceableItems.length > 0
              ? withdrawSheet.openSheet
              : () => setStep('signature')
          }>
          {warnings}
        </ConditionsStep>
      )}
      {step === 'signature' && (
        <SignatureStep
          key={JSON.stringify(terms)}
          title={t('signature.borrower')}
          statement={t('lend.statement', {count: items.length})}
          submitLabel={t('lend.confirm')}
          disabledReason={disabledReason}
          onSubmit={submitLoans}>
          {warnings}
          <TermsCard handover={handover} />
        </SignatureStep>
      )}
      <WithdrawSheet
        {...withdrawSheet.props}
        items={unserviceableItems}
        onConfirmed={() =>
          removeAssets(unserviceableItems.map(item => item.id))
        }
      />
    </StepFlow>
  );
};

export default LendFlow;
