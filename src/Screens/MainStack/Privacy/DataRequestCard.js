import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import {formatDate, formatDay, getDayOffset, isPast} from '@utils/dates';

const DUE_SOON_DAY_COUNT = 7;
const KIND_ICONS = {
  erasure: 'account-remove-outline',
  access: 'file-account-outline',
};
const BADGE_STYLES = {
  open: {fill: 'primary', icon: 'calendar-outline'},
  dueSoon: {fill: 'due', icon: 'clock-outline'},
  overdue: {fill: 'overdue', icon: 'clock-alert-outline'},
  completed: {fill: 'success', icon: 'check'},
  declined: {fill: 'neutral', icon: 'close'},
  withdrawn: {fill: 'neutral', icon: 'undo'},
};

const getDisplayStatus = ({status, dueAt}) => {
  if (status !== 'open') {
    return status;
  }
  if (isPast(dueAt)) {
    return 'overdue';
  }
  return getDayOffset(dueAt) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'open';
};

const DataRequestCard = ({request, ...cardProps}) => {
  const {t} = useTranslation();
  const {userId, kind, dueAt, decidedAt} = request;
  const user = useLookup('user').byId[userId];
  const status = getDisplayStatus(request);

  return (
    <RecordCard
      {...cardProps}
      leading={<IconCircle icon={KIND_ICONS[kind]} size={48} />}
      title={user?.name}
      subtitle={t(`dataRequests.kinds.${kind}.label`)}
      badges={
        <StatusBadge
          {...BADGE_STYLES[status]}
          label={t(`dataRequests.statuses.${status}`, {
            count: getDayOffset(dueAt),
          })}
        />
      }
      note={
        decidedAt
          ? formatDate(decidedAt)
          : t('dataRequests.due', {day: formatDay(dueAt)})
      }
      isNoteUrgent={status === 'overdue'}
    />
  );
};

export default DataRequestCard;
