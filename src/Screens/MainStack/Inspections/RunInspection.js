import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import InspectionFlow from './InspectionFlow';
import {useInspectionSetup} from './useInspectionSetup';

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
    <InspectionFlow
      key={setup.checklist.templateId}
      {...setup}
      requestedAssignmentId={params.assignmentId}
    />
  );
};

export default RunInspection;
