import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {UNSERVICEABLE_SCORE} from '@utils/inspectionRules';

const StepContext = createContext(null);

/** @returns {{title: string, steps: string[], step: string}} */
export const useCurrentStep = () => useContext(StepContext);

/**
 * The back navigation of a handover or a return: to the previous step, then out through a prompt.
 * @param {object[]} props.conditions the conditions in the draft
 */
const StepFlow = ({
  title,
  steps,
  step,
  onStepChange,
  hasEdits,
  conditions,
  discardDraft,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const previousStep = steps[steps.indexOf(step) - 1];

  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: hasEdits || Boolean(previousStep) || !isFocused,
    discardDraft,
    interceptExit(action) {
      if (isFocused && !previousStep) {
        return false;
      }
      if (isFocused) {
        onStepChange(previousStep);
      } else if (action.type === 'POP_TO_TOP') {
        // A check that was started from this flow has finished.
        navigation.popTo(route.name, route.params);
      } else {
        exitScreen(action);
      }
      return true;
    },
  });

  return (
    <StepContext value={{title, steps, step}}>
      {children}
      <MenuSheet {...sheetProps} title={t('loanFlow.leaveTitle')}>
        {conditions.some(({score}) => score === UNSERVICEABLE_SCORE) && (
          <Banner tone="danger" message={t('loanFlow.unsavedBlock')} />
        )}
      </MenuSheet>
    </StepContext>
  );
};

export default StepFlow;
