import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import DraftExitSheet from '@components/Drafts/DraftExitSheet';
import {useDraftExit} from '@utils/Hooks/useDraftExit';

const StepContext = createContext(null);

/** @returns {{title: string, steps: string[], step: string, assetIds: string[], draftState: object}} */
export const useCurrentStep = () => useContext(StepContext);

/**
 * The back navigation of a handover or a return: to the previous step, then out through a prompt.
 * @param {string[]} props.assetIds the assets that will be signed for
 * @param {object} props.draftState the result of `useDraft`
 */
const StepFlow = ({
  title,
  steps,
  step,
  onStepChange,
  assetIds,
  draftState,
  hasEdits,
  children,
}) => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const previousStep = steps[steps.indexOf(step) - 1];
  const {discardDraft, findings, reportFindings} = draftState;

  const {sheetProps} = useDraftExit({
    // An inspection that covers this screen returns to it only if its removal is guarded.
    hasChanges: hasEdits || Boolean(previousStep) || !isFocused,
    discardDraft,
    findings,
    reportFindings,
    interceptExit() {
      if (previousStep) {
        onStepChange(previousStep);
      }
      return Boolean(previousStep);
    },
  });

  return (
    <StepContext value={{title, steps, step, assetIds, draftState}}>
      {children}
      <DraftExitSheet
        {...sheetProps}
        title={t('loanFlow.leaveTitle')}
        assetIds={assetIds}
      />
    </StepContext>
  );
};

export default StepFlow;
