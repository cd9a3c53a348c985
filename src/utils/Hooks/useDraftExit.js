import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from './useAsyncAction';
import {useSheet} from './useSheet';

/**
 * Asks whether to keep or discard a changed draft, or to report its `findings`, when the user leaves its screen.
 * `sheetProps` are for a `DraftExitSheet`; `exitScreen(action)` navigates without asking.
 * `interceptExit(action)` returns true if it has handled the navigation in place of the prompt.
 */
export const useDraftExit = ({
  hasChanges,
  discardDraft,
  interceptExit,
  findings = [],
  reportFindings,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const {showError, showSuccess} = useToast();
  const sheet = useSheet();
  const [preventedAction, setPreventedAction] = useState(null);
  const [exitAction, setExitAction] = useState(null);

  usePreventRemove(hasChanges && !exitAction, ({data}) => {
    if (!navigation.isFocused()) {
      // The user cannot see a covered screen, so it closes without a prompt and its draft is kept.
      navigation.dispatch(data.action);
    } else if (!interceptExit?.(data.action)) {
      setPreventedAction(data.action);
      sheet.openSheet();
    }
  });
  // Runs after the render that lifts the removal guard.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  const discardUnchangedDraft = useEffectEvent(() => {
    if (!hasChanges) {
      discardDraft().catch(showError);
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => discardUnchangedDraft()),
    [navigation],
  );

  // `source` and `target` apply the action to this screen, even if a link has since covered it.
  const exitScreen = (action = StackActions.pop()) =>
    setExitAction({
      ...action,
      source: route.key,
      target: navigation.getState().key,
    });
  const [discardAndExit] = useAsyncAction(async () => {
    await discardDraft();
    exitScreen(preventedAction);
  });
  const [reportAndExit] = useAsyncAction(async () => {
    await reportFindings();
    showSuccess(t('findings.reported'));
    exitScreen(preventedAction);
  });
  const actions = [
    findings.length > 0 && {
      icon: 'alert-outline',
      label: t('findings.report'),
      hint: t('findings.reportHint'),
      onPress: reportAndExit,
    },
    {
      icon: 'content-save-outline',
      label: t('drafts.keep'),
      hint: t('drafts.keepHint'),
      onPress: () => exitScreen(preventedAction),
    },
    {
      icon: 'trash-can-outline',
      label: t('forms.discard'),
      isDestructive: true,
      onPress: discardAndExit,
    },
  ];
  return {exitScreen, sheetProps: {...sheet.props, actions, findings}};
};
