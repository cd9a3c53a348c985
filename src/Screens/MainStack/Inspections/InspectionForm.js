import {StackActions, useRoute} from '@react-navigation/native';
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
import ChecklistScreen from './ChecklistScreen';
import {getInspectionContext} from './inspectionSetup';
import ReadingConfirmationSheet from './ReadingConfirmationSheet';
import {useGeofence} from './useGeofence';

/** Validates and submits an inspection. The props after `site` are the result of `useDraft`. */
const InspectionForm = ({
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
  const {isInRound} = useRoute().params;
  // A new object for each refused submission, so that each one scrolls to its field.
  const [validationError, setValidationError] = useState(null);
  const nothingInspectedSheet = useSheet();
  const readingSheet = useSheet();
  const [queriedReading, setQueriedReading] = useState(null);
  const geofence = useGeofence({site, draft, updateDraft});
  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: hasAnswers(draft) || Boolean(draft.locationReason),
    discardDraft,
    findings,
    reportFindings,
  });

  const [submitInspection, isSubmitting] = useAsyncAction(async () => {
    const context = await getInspectionContext(database, {asset, site});
    await submitDraft([buildInspectionEntry(draft, context)]);
    // A round shows the outcome itself, but a failure always interrupts it.
    exitScreen(
      isInRound && !isDraftBlocking(draft)
        ? StackActions.pop()
        : StackActions.replace(ROUTES.INSPECTION_RESULT, {
            id: draft.id,
            isInRound,
          }),
    );
  });

  const submitIfComplete = () => {
    if (draft.condition.score === null) {
      setValidationError({field: 'score'});
    } else if (!geofence.isComplete) {
      setValidationError({field: 'locationReason'});
    } else {
      submitInspection();
    }
  };

  const validateAndSubmit = () => {
    const unconfirmedReading = findUnconfirmedReading(draft, asset);
    if (!geofence.isComplete && geofence.outcome !== 'locating') {
      setValidationError({field: 'locationReason'});
    } else if (unconfirmedReading) {
      setQueriedReading(unconfirmedReading);
      readingSheet.openSheet();
    } else if (
      isNothingInspected(listAnsweredItems(draft)) &&
      !isDraftBlocking(draft)
    ) {
      nothingInspectedSheet.openSheet();
    } else {
      submitIfComplete();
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

  return (
    <>
      <ChecklistScreen
        asset={asset}
        site={site}
        draft={draft}
        geofence={geofence}
        isResumed={isResumed}
        isSubmitting={isSubmitting}
        validationError={validationError}
        onSubmit={validateAndSubmit}
        onReportMissing={onReportMissing}
      />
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
          onConfirmed={submitIfComplete}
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

export default InspectionForm;
