import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useSyncEngine} from '@providers/AccountContext';
import {formatDay, formatTime} from '@utils/dates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useDraft} from '@utils/Hooks/useDraft';
import {useSheet} from '@utils/Hooks/useSheet';
import {computeResult} from '@utils/inspectionRules';
import ChecklistStep from './ChecklistStep';
import ConditionStep from './ConditionStep';
import {
  buildInspectionEntry,
  createInspectionDraft,
  getInspectionDraftKey,
  listAnsweredItems,
} from './inspectionDraft';
import {addScheduleOverlays} from './scheduleOverlays';
import {useAssignmentStart} from './useAssignmentStart';
import {useSiteCheck} from './useSiteCheck';

/** @param {{templateId: string, version: number, name: string, items: object[]}} props.checklist */
const InspectionFlow = ({
  asset,
  site,
  checklist,
  assignment,
  requestedAssignmentId,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const leaveSheet = useSheet();
  const [isConditionStep, setIsConditionStep] = useState(false);
  const [exitAction, setExitAction] = useState(null);
  const {draft, isResumed, updateDraft, discardDraft, submitDraft} = useDraft(
    getInspectionDraftKey(asset.id, checklist.templateId),
    () =>
      createInspectionDraft({
        assetId: asset.id,
        assignmentId: assignment?.id,
        checklist,
      }),
  );
  const siteCheck = useSiteCheck(site, draft?.locationReason);
  const hasAnswers = Object.keys(draft?.answersByItemId ?? {}).length > 0;
  useAssignmentStart({assignment, requestedAssignmentId, draft, hasAnswers});

  usePreventRemove(hasAnswers && !exitAction, () =>
    isConditionStep ? setIsConditionStep(false) : leaveSheet.openSheet(),
  );
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  const leaveFlow = () => setExitAction(StackActions.pop());
  const [discardCheck] = useAsyncAction(() => discardDraft().then(leaveFlow));

  if (!draft) {
    return <PendingScreen title={asset.name} />;
  }

  const hasFailed = computeResult(listAnsweredItems(draft)) === 'fail';
  const startTime = {
    day: formatDay(draft.startedAt, site.timeZone),
    time: formatTime(draft.startedAt, site.timeZone),
  };

  const submitCheck = async () => {
    const entry = await addScheduleOverlays(
      database,
      buildInspectionEntry(draft, siteCheck),
      {asset, templateName: draft.checklist.name},
    );
    await submitDraft([entry]);
    setExitAction(
      StackActions.replace(ROUTES.INSPECTION_RESULT, {id: draft.id}),
    );
  };

  return (
    <>
      {isConditionStep ? (
        <ConditionStep
          asset={asset}
          condition={draft.condition}
          hasFailed={hasFailed}
          updateDraft={updateDraft}
          onBack={() => setIsConditionStep(false)}
          onSubmit={submitCheck}
        />
      ) : (
        <ChecklistStep
          asset={asset}
          site={site}
          draft={draft}
          updateDraft={updateDraft}
          siteCheck={siteCheck}
          notice={
            isResumed && (
              <Banner
                icon="history"
                message={t('runInspection.resumed', startTime)}
              />
            )
          }
          onContinue={() => setIsConditionStep(true)}
        />
      )}
      <MenuSheet
        {...leaveSheet.props}
        title={t('runInspection.leaveTitle')}
        actions={[
          {
            icon: 'content-save-outline',
            label: t('runInspection.keepDraft'),
            hint: t('runInspection.keepDraftHint'),
            onPress: leaveFlow,
          },
          {
            icon: 'trash-can-outline',
            label: t('runInspection.discardDraft'),
            isDestructive: true,
            onPress: discardCheck,
          },
        ]}>
        {hasFailed && (
          <Banner
            tone="danger"
            message={t('runInspection.leaveFailedWarning', {name: asset.name})}
          />
        )}
      </MenuSheet>
    </>
  );
};

export default InspectionFlow;
