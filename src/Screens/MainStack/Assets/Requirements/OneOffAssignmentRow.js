import {useTranslation} from 'react-i18next';
import {useRecordOpener} from '@navigations/RouteTableContext';
import {useLookup} from '@providers/LookupProvider';
import {formatDeadline} from '@utils/describeAssetState';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import RequirementRow from './RequirementRow';
import {useInspectionAction} from './useInspectionAction';

const OneOffAssignmentRow = ({requirement, asset, timeZone}) => {
  const {t} = useTranslation();
  const getRecordOpener = useRecordOpener();
  const {id, templateId, dueAt} = requirement.record;
  const template = useLookup('template').byId[templateId];
  // The working set of a Staff user holds only that user's assignments.
  const assignment = useLocalRecord('assignment', id);
  const action = useInspectionAction({
    assetId: asset.id,
    templateId,
    assignmentId: id,
  });
  const isOverdue = requirement.level !== 'met';

  return (
    <RequirementRow
      state={isOverdue ? requirement.level : 'pending'}
      title={template?.name ?? t('requirements.oneOff.title')}
      subtitle={t(
        isOverdue ? 'requirements.oneOff.overdue' : 'requirements.oneOff.due',
        {when: formatDeadline(dueAt, timeZone)},
      )}
      action={isOverdue && action}
      onOpen={assignment ? getRecordOpener('assignment', id) : undefined}
    />
  );
};

export default OneOffAssignmentRow;
