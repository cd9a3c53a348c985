import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {useHasRole} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useRestorableState} from '@utils/Hooks/useRestorableState';
import {useSheet} from '@utils/Hooks/useSheet';
import {isItemUnavailable} from '@domain/lendDraft';
import {
  describeUnavailability,
  isConditionComplete,
  isUnserviceable,
} from '@domain/loanRules';
import ConditionsStep from '../Signing/ConditionsStep';
import ReportFindingsSheet from '../Signing/ReportFindingsSheet';
import StepFlow from '../Signing/StepFlow';
import BookingItemsCard from './BookingItemsCard';
import LendSignatureStep from './LendSignatureStep';
import ReservedItemNotice from './ReservedItemNotice';
import RestrictionNotes from './RestrictionNotes';
import ScanStep from './ScanStep';
import TermsStep from './TermsStep';
import UnavailableItemBanners from './UnavailableItemBanners';
import {useHandoverTitle} from './useHandoverTitle';

const listSteps = ({loanRequest, draftState}) => {
  // An approved request has already fixed the assets and the terms.
  if (loanRequest) {
    return ['condition', 'signature'];
  }
  const steps = ['terms', 'condition', 'signature'];
  return draftState.draft.assetIds.length > 0 ? steps : ['scan', ...steps];
};

/** `handover` is the result of `useHandover`. `onFinished` receives the props of `LendResult`. */
const LendFlow = ({handover, onFinished}) => {
  const {t} = useTranslation();
  const title = useHandoverTitle();
  const isSupervisor = useHasRole('supervisor');
  const {items, terms, timeZone, draftState} = handover;
  const [steps] = useRestorableState('steps', () => listSteps(handover));
  const [step, setStep] = useRestorableState('step', steps[0]);
  const reportSheet = useSheet();
  if (items.length === 0 && step !== steps[0]) {
    setStep(steps[0]);
  }
  // An item that replaces a booked one has no condition yet.
  if (
    step === 'signature' &&
    !items.every(item => isConditionComplete(item.condition))
  ) {
    setStep('condition');
  }

  const isFirstForm = step === steps.find(name => name !== 'scan');
  const hasUnserviceableItem = items.some(item =>
    isUnserviceable(item.condition),
  );
  const unavailableItems = items.filter(isItemUnavailable);
  const reservedItems = items.filter(
    item => item.reservedPeriods.length > 0 && !isItemUnavailable(item),
  );
  const [disabledReason] = [
    ...unavailableItems.map(({asset, restrictions, user}) =>
      describeUnavailability(asset, restrictions, user),
    ),
    ...reservedItems
      .filter(item => !item.isOverridden)
      .map(({asset}) =>
        t('override.required', {
          context: isSupervisor ? undefined : 'staff',
          tag: asset.assetTag,
        }),
      ),
  ];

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

  // After the first form, only a booking that has arrived since needs a decision.
  const reservationNotices = reservedItems
    .filter(item => isFirstForm || !item.isOverridden)
    .map(item => (
      <ReservedItemNotice
        key={item.id}
        item={item}
        handover={handover}
        onRemove={removeAssets}
      />
    ));

  const warnings = (
    <>
      <UnavailableItemBanners
        items={unavailableItems}
        onRemove={removeAssets}
      />
      {handover.hasDueTimePassed && (
        <Banner icon="clock-outline" message={t('collection.dueMoved')} />
      )}
      {isFirstForm && unavailableItems.length === 0 && (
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
      {step === 'scan' && (
        <ScanStep handover={handover} onContinue={() => setStep('terms')} />
      )}
      {step === 'terms' && (
        <TermsStep
          handover={handover}
          disabledReason={disabledReason}
          reservationNotices={reservationNotices}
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
          {reservationNotices}
          {handover.bookingRequests.length > 1 && (
            <BookingItemsCard handover={handover} />
          )}
        </ConditionsStep>
      )}
      {step === 'signature' && (
        <LendSignatureStep
          handover={handover}
          disabledReason={disabledReason}
          onSubmit={submitLoans}>
          {warnings}
          {reservationNotices}
        </LendSignatureStep>
      )}
      <ReportFindingsSheet {...reportSheet.props} onReported={removeAssets} />
    </StepFlow>
  );
};

export default LendFlow;
