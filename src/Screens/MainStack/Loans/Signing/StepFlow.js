import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {isUnserviceable, needsBlockingIssue} from '../loanRules';

const StepContext = createContext(null);

/** @returns {{title: string, steps: string[], step: string, unreportedItems: object[]}} */
export const useCurrentStep = () => useContext(StepContext);

/**
 * The back navigation of a handover or a return: to the previous step, then out through a prompt.
 * @param {{asset: object, condition: object}[]} props.items what will be signed for
 * @param {{asset: object, condition: object}[]} props.removedItems what was scored and then removed
 */
const StepFlow = ({
  title,
  steps,
  step,
  onStepChange,
  hasEdits,
  items,
  removedItems,
  discardDraft,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const previousStep = steps[steps.indexOf(step) - 1];
  const unreportedItems = removedItems.filter(needsBlockingIssue);
  const hasUnserviceableItem =
    unreportedItems.length > 0 ||
    items.some(item => isUnserviceable(item.condition));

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
    <StepContext value={{title, steps, step, unreportedItems}}>
      {children}
      <MenuSheet {...sheetProps} title={t('loanFlow.leaveTitle')}>
        {hasUnserviceableItem && (
          <Banner tone="danger" message={t('loanFlow.unsavedBlock')} />
        )}
      </MenuSheet>
    </StepContext>
  );
};

export default StepFlow;
