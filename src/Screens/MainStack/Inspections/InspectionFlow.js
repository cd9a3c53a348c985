import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import MissingReportSheet from '@components/Assets/MissingReportSheet';
import {useSheet} from '@utils/Hooks/useSheet';
import InspectionForm from './InspectionForm';
import {useDraftRestart} from './useDraftRestart';
import {useTemplatePin} from './useTemplatePin';

/**
 * Keeps a draft consistent with its asset and its assignment while the user answers it.
 * @param props.setup the result of `getInspectionSetup`
 * @param props.draftState the result of `useDraft`, once its draft has loaded
 */
const InspectionFlow = ({setup, requestedAssignmentId, draftState}) => {
  const {asset, site, checklist, assignment} = setup;
  const navigation = useNavigation();
  // The sheet is outside `InspectionForm`, because its report blocks the asset, which restarts the draft.
  const missingSheet = useSheet();
  const {draft, updateDraft} = draftState;
  useDraftRestart({asset, checklist, draft, updateDraft});
  const releasePins = useTemplatePin({
    assignment,
    requestedAssignmentId,
    draft,
  });

  // A draft that is resumed from an assignment completes that assignment, wherever it began.
  useEffect(() => {
    if (requestedAssignmentId && requestedAssignmentId !== draft.assignmentId) {
      updateDraft(() => ({assignmentId: requestedAssignmentId}));
    }
  }, [draft.assignmentId, requestedAssignmentId, updateDraft]);

  const addPinRelease =
    closeDraft =>
    async (...closeArguments) => {
      await closeDraft(...closeArguments);
      await releasePins();
    };

  return (
    <>
      <InspectionForm
        // A restarted draft returns to its first item and locates the device again.
        key={draft.startedAt}
        {...draftState}
        asset={asset}
        site={site}
        submitDraft={addPinRelease(draftState.submitDraft)}
        discardDraft={addPinRelease(draftState.discardDraft)}
        reportFindings={addPinRelease(draftState.reportFindings)}
        onReportMissing={missingSheet.openSheet}
      />
      <MissingReportSheet
        {...missingSheet.props}
        asset={asset}
        onConfirmed={navigation.goBack}
      />
    </>
  );
};

export default InspectionFlow;
