import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useCurrentUser} from '@providers/AccountContext';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {getCheckSetup} from './checkSetup';
import InspectionFlow from './InspectionFlow';

/** Takes `{assetId}`, and `{templateId, assignmentId}` when it is opened from an assignment. */
const RunInspection = ({route: {params}}) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const setup = useLocalQuery(getCheckSetup, {...params, user});
  if (!setup) {
    return (
      <PendingScreen
        title={t('inspectionDetail.title')}
        isMissing={setup === null}
      />
    );
  }
  return (
    <InspectionFlow {...setup} requestedAssignmentId={params.assignmentId} />
  );
};

export default RunInspection;
