import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {useSheet} from '@utils/Hooks/useSheet';
import {needsBlockingIssue} from '@domain/loanRules';
import WithdrawSheet from './WithdrawSheet';

const StepContext = createContext(null);

/** @returns {{title: string, steps: string[], step: string, isResumed: boolean, removedItems: object[]}} */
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
  isResumed,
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
  const withdrawSheet = useSheet();
  const previousStep = steps[steps.indexOf(step) - 1];
  const unreportedItems = [...items, ...removedItems].filter(
    needsBlockingIssue,
  );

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
  const withdrawAction = unreportedItems.length > 0 && {
    icon: 'cancel',
    label: t('loanFlow.reportAndLeave'),
    isDestructive: true,
    onPress: withdrawSheet.openSheet,
  };

  return (
    <StepContext value={{title, steps, step, isResumed, removedItems}}>
      {children}
      <MenuSheet
        {...sheetProps}
        title={t('loanFlow.leaveTitle')}
        actions={[withdrawAction, ...sheetProps.actions]}>
        {unreportedItems.length > 0 && (
          <Banner tone="danger" message={t('loanFlow.unsavedBlock')} />
        )}
      </MenuSheet>
      <WithdrawSheet
        {...withdrawSheet.props}
        items={unreportedItems}
        onConfirmed={exitScreen}
      />
    </StepContext>
  );
};

export default StepFlow;
