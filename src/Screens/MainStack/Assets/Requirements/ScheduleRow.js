import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';
import {formatDeadline} from '@utils/describeAssetState';
import {joinDetails} from '@utils/text';
import RequirementRow from './RequirementRow';
import {useInspectionAction} from './useInspectionAction';

const getStateKey = ({record: schedule, codes}) => {
  if (codes.includes('reinspection_due')) {
    return 'reinspection';
  }
  if (codes.includes('never_inspected')) {
    return 'neverInspected';
  }
  if (codes.includes('inspection_overdue')) {
    return schedule.dueReason === 'lapsed' ? 'lapsed' : 'overdue';
  }
  return 'met';
};

/** @param props.isAwaitingRepair whether a blocking issue of `asset` is unresolved */
const ScheduleRow = ({
  requirement,
  asset,
  isAwaitingRepair,
  timeZone,
  onOpenInspections,
}) => {
  const {t} = useTranslation();
  const {record: schedule, level} = requirement;
  const {templateId} = schedule;
  const template = useLookup('template').byId[templateId];
  const action = useInspectionAction({assetId: asset.id, templateId});
  // A repair makes the primary schedule due at once, so its date does not apply until then.
  const isSuspended = isAwaitingRepair && schedule === asset.schedules[0];
  const state = isSuspended ? 'pending' : level;
  const stateKey = isSuspended ? 'suspended' : getStateKey(requirement);

  return (
    <RequirementRow
      state={state}
      title={template?.name ?? t('requirements.schedule.title')}
      subtitle={joinDetails(
        t(`requirements.interval.${schedule.intervalUnit}`, {
          count: schedule.intervalCount,
        }),
        t(`requirements.schedule.${stateKey}`, {
          when: formatDeadline(schedule.nextDueAt, timeZone),
        }),
      )}
      action={state === 'check_required' && action}
      onOpen={onOpenInspections}
    />
  );
};

export default ScheduleRow;
