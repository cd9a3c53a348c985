import {useTranslation} from 'react-i18next';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import {WRITE_OFF_ICONS} from './writeOffIcons';

const STATE_STYLES = {
  blocked: READINESS_STYLES.blocked,
  conflict: {fill: 'purple', icon: 'call-split'},
  overdue: {fill: 'overdue', icon: 'clock-alert-outline'},
  dueToday: {fill: 'due', icon: 'clock-outline'},
  out: {fill: 'primary', icon: 'swap-horizontal'},
  // Green is reserved for an asset that is ready, and a returned asset may be blocked.
  returned: {fill: 'neutral', icon: 'keyboard-return'},
  worse: {fill: 'overdue', icon: 'trending-down'},
  photoUnrelated: {fill: 'overdue', icon: 'flag-outline'},
  closed: {fill: 'neutral', icon: 'close-circle-outline'},
  lost: {fill: 'overdue', icon: WRITE_OFF_ICONS.lost},
  stolen: {fill: 'overdue', icon: WRITE_OFF_ICONS.stolen},
  destroyed: {fill: 'overdue', icon: WRITE_OFF_ICONS.destroyed},
};

/** `state` is a key of `loans.badges`. */
const LoanBadge = ({state}) => {
  const {t} = useTranslation();
  return (
    <StatusBadge {...STATE_STYLES[state]} label={t(`loans.badges.${state}`)} />
  );
};

export default LoanBadge;
