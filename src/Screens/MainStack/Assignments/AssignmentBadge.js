import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import {useTheme} from '@providers/ThemeProvider';
import {formatTime, getDayOffset, getLocalMoment} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {
  getAssignmentState,
  isAssignmentOpen,
  isAssignmentUndated,
} from '@domain/assignmentState';

const STATE_STYLES = {
  overdue: {fill: 'overdue', icon: 'clock-alert-outline'},
  today: {fill: 'due', icon: 'clock-outline'},
  upcoming: {icon: 'calendar-outline'},
  undated: {icon: 'gauge'},
  done: {fill: 'success', icon: 'check'},
  doneLate: {fill: 'overdue', icon: 'check'},
  cancelled: {fill: 'neutral', icon: 'close'},
};

/** With `showsDelay`, an overdue badge also says how late the assignment is. */
const AssignmentBadge = ({assignment, timeZone, showsDelay = false}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useCurrentMinute();
  const state =
    isAssignmentUndated(assignment) && isAssignmentOpen(assignment)
      ? 'undated'
      : getAssignmentState(assignment, timeZone);
  const labelKey = showsDelay && state === 'overdue' ? 'overdueBy' : state;
  return (
    <StatusBadge
      fill={{background: colors.tint, foreground: colors.link}}
      {...STATE_STYLES[state]}
      label={t(`assignment.states.${labelKey}`, {
        count: Math.abs(getDayOffset(assignment.dueAt, timeZone)),
        time: formatTime(assignment.dueAt, timeZone),
        date: getLocalMoment(assignment.dueAt, timeZone).format('D MMM'),
      })}
    />
  );
};

export default AssignmentBadge;
