import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useSyncEngine} from '@providers/AccountContext';
import {useDraft} from '@utils/Hooks/useDraft';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {
  computeResult,
  isDraftBlocking,
  listAnsweredItems,
} from '@domain/inspectionRules';
import ChecklistStep from './ChecklistStep';
import ConditionStep from './ConditionStep';
import {
  buildInspectionEntry,
  createInspectionDraft,
  getInspectionDraftKey,
} from '@domain/inspectionDraft';
import {addScheduleOverlays} from './scheduleOverlays';
import {useAssignmentStart} from './useAssignmentStart';
import {useGeofence} from './useGeofence';

/** @param {{templateId: string, version: number, name: string, items: object[]}} props.checklist */
const InspectionFlow = ({
  asset,
  site,
  checklist,
  assignment,
  requestedAssignmentId,
}) => {
  const {t} = useTranslation();
  const {database} = useSyncEngine();
  const [isConditionStep, setIsConditionStep] = useState(false);
  const {draft, isResumed, updateDraft, discardDraft, submitDraft} = useDraft(
    getInspectionDraftKey(asset.id, checklist.templateId),
    () =>
      createInspectionDraft({
        assetId: asset.id,
        assignmentId: assignment?.id,
        checklist,
      }),
  );
  const siteCheck = useGeofence(site, draft?.locationReason);
  const hasAnswers = Object.keys(draft?.answersByItemId ?? {}).length > 0;
  useAssignmentStart({assignment, requestedAssignmentId, draft, hasAnswers});

  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: hasAnswers || Boolean(draft?.locationReason),
    discardDraft,
    interceptExit() {
      setIsConditionStep(false);
      return isConditionStep;
    },
  });

  if (!draft) {
    return <PendingScreen title={asset.name} />;
  }

  const hasFailed = computeResult(listAnsweredItems(draft)) === 'fail';

  const submitCheck = async () => {
    const entry = await addScheduleOverlays(
      database,
      buildInspectionEntry(draft, siteCheck),
      {asset, templateName: draft.checklist.name},
    );
    await submitDraft([entry]);
    exitScreen(StackActions.replace(ROUTES.INSPECTION_RESULT, {id: draft.id}));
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
          isResumed={isResumed}
          onContinue={() => setIsConditionStep(true)}
        />
      )}
      <MenuSheet {...sheetProps} title={t('runInspection.leaveTitle')}>
        {isDraftBlocking(draft) && (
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
