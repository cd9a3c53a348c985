import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import DraftExitSheet from '@components/Drafts/DraftExitSheet';
import {ROUTES} from '@constants/routeNames';
import {
  applyAnswerChanges,
  findUnconfirmedReading,
  hasAnswers,
  joinNotes,
} from '@domain/inspectionDraft';
import {buildInspectionEntry} from '@domain/inspectionEntry';
import {
  isDraftBlocking,
  isNothingInspected,
  listAnsweredItems,
} from '@domain/inspectionRules';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {useSheet} from '@utils/Hooks/useSheet';
import ChecklistStep from './ChecklistStep';
import ConditionStep from './ConditionStep';
import {getInspectionContext} from './inspectionSetup';
import ReadingConfirmationSheet from './ReadingConfirmationSheet';
import {useGeofence} from './useGeofence';

/** The checklist, then the condition. The props after `asset` and `site` are the result of `useDraft`. */
const InspectionSteps = ({
  onReportMissing,
  asset,
  site,
  draft,
  isResumed,
  findings,
  updateDraft,
  submitDraft,
  discardDraft,
  reportFindings,
}) => {
  const {t} = useTranslation();
  const {database} = useSyncEngine();
  const [isConditionStep, setIsConditionStep] = useState(false);
  const nothingInspectedSheet = useSheet();
  const readingSheet = useSheet();
  const [queriedReading, setQueriedReading] = useState(null);
  const geofence = useGeofence({site, draft, updateDraft});
  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: hasAnswers(draft) || Boolean(draft.locationReason),
    discardDraft,
    findings,
    reportFindings,
    interceptExit() {
      setIsConditionStep(false);
      return isConditionStep;
    },
  });

  const openConditionStep = () => {
    geofence.refreshReading();
    setIsConditionStep(true);
  };

  const finishChecklist = () => {
    const unconfirmedReading = findUnconfirmedReading(draft, asset);
    if (unconfirmedReading) {
      setQueriedReading(unconfirmedReading);
      readingSheet.openSheet();
    } else if (
      isNothingInspected(listAnsweredItems(draft)) &&
      !isDraftBlocking(draft)
    ) {
      nothingInspectedSheet.openSheet();
    } else {
      openConditionStep();
    }
  };

  const confirmReading = note =>
    updateDraft(({answersByItemId}) => ({
      answersByItemId: applyAnswerChanges(
        answersByItemId,
        queriedReading.itemId,
        {note, confirmedReading: queriedReading.value},
      ),
    }));

  const [replaceWithIssueReport] = useAsyncAction(async () => {
    await discardDraft();
    exitScreen(
      StackActions.replace(ROUTES.REPORT_ISSUE, {
        assetId: asset.id,
        description: joinNotes(draft),
      }),
    );
  });

  const submitInspection = async () => {
    const context = await getInspectionContext(database, {asset, site});
    await submitDraft([buildInspectionEntry(draft, context)]);
    exitScreen(StackActions.replace(ROUTES.INSPECTION_RESULT, {id: draft.id}));
  };

  const stepProps = {asset, site, draft, geofence};
  return (
    <>
      {isConditionStep ? (
        <ConditionStep
          {...stepProps}
          onBack={() => setIsConditionStep(false)}
          onSubmit={submitInspection}
        />
      ) : (
        <ChecklistStep
          {...stepProps}
          isResumed={isResumed}
          onContinue={finishChecklist}
          onReportMissing={onReportMissing}
        />
      )}
      <DraftExitSheet
        {...sheetProps}
        title={t('runInspection.leaveTitle')}
        assetIds={[asset.id]}
      />
      {queriedReading && (
        <ReadingConfirmationSheet
          {...readingSheet.props}
          reading={queriedReading}
          asset={asset}
          timeZone={site.timeZone}
          onSubmit={confirmReading}
          onConfirmed={openConditionStep}
        />
      )}
      <ConfirmSheet
        {...nothingInspectedSheet.props}
        title={t('nothingInspected.title')}
        message={t('nothingInspected.message', {
          name: asset.name,
          assetTag: asset.assetTag,
        })}
        confirmLabel={t('reportIssue.title')}
        cancelLabel={t('nothingInspected.changeAnswers')}
        onConfirmed={replaceWithIssueReport}
      />
    </>
  );
};

export default InspectionSteps;
