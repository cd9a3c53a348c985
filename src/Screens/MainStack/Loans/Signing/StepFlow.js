import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {createContext, useContext, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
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
  const leaveSheet = useSheet();
  const blockedActionRef = useRef(null);
  const previousStep = steps[steps.indexOf(step) - 1];

  const leaveFlow = () => navigation.dispatch(blockedActionRef.current);
  const [discardFlow] = useAsyncAction(() => discardDraft().then(leaveFlow));

  usePreventRemove(
    hasEdits || Boolean(previousStep) || !isFocused,
    ({data: {action}}) => {
      blockedActionRef.current = action;
      if (!isFocused && action.type === 'POP_TO_TOP') {
        // A check that was started from this flow has finished.
        navigation.popTo(route.name, route.params);
      } else if (!isFocused) {
        leaveFlow();
      } else if (previousStep) {
        onStepChange(previousStep);
      } else {
        leaveSheet.openSheet();
      }
    },
  );

  return (
    <StepContext value={{title, steps, step}}>
      {children}
      <MenuSheet
        {...leaveSheet.props}
        title={t('loanFlow.leaveTitle')}
        actions={[
          {
            icon: 'content-save-outline',
            label: t('loanFlow.keep'),
            hint: t('loanFlow.keepHint'),
            onPress: leaveFlow,
          },
          {
            icon: 'trash-can-outline',
            label: t('loanFlow.discard'),
            isDestructive: true,
            onPress: discardFlow,
          },
        ]}>
        {conditions.some(({score}) => score === UNSERVICEABLE_SCORE) && (
          <Banner tone="danger" message={t('loanFlow.unsavedBlock')} />
        )}
      </MenuSheet>
    </StepContext>
  );
};

export default StepFlow;
