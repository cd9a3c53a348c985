import {useTranslation} from 'react-i18next';
import DeletedAssetRow from '@components/Cards/DeletedAssetRow';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {isAssignmentUndated} from '@domain/assignmentState';
import {formatDateTime} from '@utils/dates';
import {describeInterval, formatReading} from '@utils/describeSchedule';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import AssignmentBadge from './AssignmentBadge';
import {useAssignmentLabels} from './useAssignmentLabels';

const AssignmentSummaryCard = ({assignment}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', assignment.assetId);
  const {
    timeZone,
    siteName,
    templateName,
    assigneeName,
    startedByText,
    doneByText,
  } = useAssignmentLabels(assignment);
  const {dueAt, startedAt, completedAt, isRecurring, templateVersion} =
    assignment;
  const schedule = asset?.schedules?.find(
    ({id}) => id === assignment.scheduleId,
  );
  const intervalText = schedule
    ? describeInterval(schedule, asset.meterUnit)
    : t('schedules.unnamed');
  const dueReadingText = assignment.dueReading
    ? t('assignment.dueReading', {
        reading: formatReading(assignment.dueReading, asset?.meterUnit),
      })
    : t('assignment.dueByMeter');

  return (
    <SectionCard>
      {asset === null && <DeletedAssetRow record={assignment} />}
      <DetailRow label={t('assignment.status')}>
        <AssignmentBadge assignment={assignment} timeZone={timeZone} />
      </DetailRow>
      <DetailRow
        label={t('assignment.due')}
        value={
          isAssignmentUndated(assignment)
            ? dueReadingText
            : formatDateTime(dueAt, timeZone)
        }
      />
      <DetailRow label={t('assignment.assignee')} value={assigneeName} />
      {startedAt && (
        <DetailRow
          label={startedByText}
          value={formatDateTime(startedAt, timeZone)}
        />
      )}
      {completedAt && (
        <DetailRow
          label={doneByText}
          value={formatDateTime(completedAt, timeZone)}
        />
      )}
      <DetailRow
        label={t('assignment.checklist')}
        value={
          startedAt || completedAt
            ? t('assignment.pinnedVersion', {templateName, templateVersion})
            : templateName
        }
      />
      <DetailRow label={t('assetFields.site')} value={siteName} />
      {asset && (
        <DetailRow
          label={t('assignment.repeats')}
          value={isRecurring ? intervalText : t('assignment.oneOff')}
        />
      )}
    </SectionCard>
  );
};

export default AssignmentSummaryCard;
