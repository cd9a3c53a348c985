import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import {isItemUnavailable} from '@domain/lendDraft';
import {describeUnavailability, isUnserviceable} from '@domain/loanRules';
import ConditionsStep from '../Signing/ConditionsStep';
import ReportFindingsSheet from '../Signing/ReportFindingsSheet';
import StepFlow from '../Signing/StepFlow';
import LendSignatureStep from './LendSignatureStep';
import RestrictionNotes from './RestrictionNotes';
import TermsStep from './TermsStep';
import UnavailableItemBanners from './UnavailableItemBanners';
import {useHandoverTitle} from './useHandoverTitle';

const STEPS = ['terms', 'condition', 'signature'];
// An approved request has already fixed the terms.
const REQUESTED_LOAN_STEPS = ['condition', 'signature'];

/** `handover` is the result of `useHandover`. `onFinished` receives the props of `LendResult`. */
const LendFlow = ({handover, onFinished}) => {
  const {t} = useTranslation();
  const title = useHandoverTitle();
  const {items, terms, timeZone, draftState} = handover;
  const steps = terms.loanRequestId ? REQUESTED_LOAN_STEPS : STEPS;
  const [step, setStep] = useState(steps[0]);
  const reportSheet = useSheet();
  if (items.length === 0 && step !== steps[0]) {
    setStep(steps[0]);
  }

  const hasUnserviceableItem = items.some(item =>
    isUnserviceable(item.condition),
  );
  const unavailableItems = items.filter(isItemUnavailable);
  const [disabledReason] = unavailableItems.map(({asset, restrictions, user}) =>
    describeUnavailability(asset, restrictions, user),
  );

  const [removeAssets] = useAsyncAction(async removedIds => {
    const assetIds = terms.assetIds.filter(id => !removedIds.includes(id));
    if (assetIds.length > 0) {
      draftState.updateDraft(() => ({assetIds}));
    } else {
      await handover.cancelHandover();
      onFinished({responses: Promise.resolve([]), terms, timeZone});
    }
  });

  const submitLoans = async signature => {
    const {responses} = await handover.submitHandover(signature);
    onFinished({responses, terms, timeZone});
  };

  const warnings = (
    <>
      <UnavailableItemBanners
        items={unavailableItems}
        onRemove={removeAssets}
      />
      {step === steps[0] && unavailableItems.length === 0 && (
        <RestrictionNotes
          title={t('loanRestrictions.handoverTitle')}
          items={items}
        />
      )}
    </>
  );

  return (
    <StepFlow
      title={title}
      steps={steps}
      step={step}
      onStepChange={setStep}
      assetIds={terms.assetIds}
      draftState={draftState}
      hasEdits={handover.hasEdits}>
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
          updateDraft={draftState.updateDraft}
          disabledReason={disabledReason}
          onContinue={
            hasUnserviceableItem
              ? reportSheet.openSheet
              : () => setStep('signature')
          }>
          {warnings}
        </ConditionsStep>
      )}
      {step === 'signature' && (
        <LendSignatureStep
          handover={handover}
          disabledReason={disabledReason}
          onSubmit={submitLoans}>
          {warnings}
        </LendSignatureStep>
      )}
      <ReportFindingsSheet {...reportSheet.props} onReported={removeAssets} />
    </StepFlow>
  );
};

export default LendFlow;
