import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {
  createInspectionDraft,
  getInspectionDraftKey,
} from '@domain/inspectionDraft';
import {useDraft} from '@utils/Hooks/useDraft';
import InspectionFlow from './InspectionFlow';
import {useInspectionSetup} from './useInspectionSetup';

const InspectionDraftLoader = ({setup, requestedAssignmentId}) => {
  const {asset, checklist, assignment} = setup;
  const draftState = useDraft(
    getInspectionDraftKey(asset.id, checklist.templateId),
    () =>
      createInspectionDraft({
        asset,
        assignmentId: requestedAssignmentId ?? assignment?.id,
        checklist,
      }),
  );
  return draftState.draft ? (
    <InspectionFlow
      setup={setup}
      requestedAssignmentId={requestedAssignmentId}
      draftState={draftState}
    />
  ) : (
    <PendingScreen title={asset.name} />
  );
};

/** Route parameters: `assetId`, and optionally `templateId` and `assignmentId`. */
const RunInspection = ({route: {params}}) => {
  const {t} = useTranslation();
  const setup = useInspectionSetup(params);
  if (!setup) {
    return (
      <PendingScreen
        title={t('inspectionDetail.title')}
        isMissing={setup === null}
      />
    );
  }
  return (
    <InspectionDraftLoader
      key={setup.checklist.templateId}
      setup={setup}
      requestedAssignmentId={params.assignmentId}
    />
  );
};

export default RunInspection;
