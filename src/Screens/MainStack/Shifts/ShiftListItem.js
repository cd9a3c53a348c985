import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import RecordCard from '@components/Cards/RecordCard';
import Avatar from '@components/Icons/Avatar';
import Icon from '@components/Icons/Icon';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {formatDate} from '@utils/dates';
import {joinDetails} from '@utils/text';
import {SHIFT_ROUTES} from './routeNames';
import {
  endsOnLaterDay,
  formatShiftLength,
  formatShiftTimes,
  getShiftPhase,
  spansClockChange,
} from './shiftTimes';

/** `day` is the day of the list, which a night shift may have begun before. */
const ShiftListItem = ({shift, day, nowMs}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showNotice} = useToast();
  const isAdmin = useHasRole('admin');
  const site = useLookup('site').byId[shift.siteId];
  const {timeZone} = shift;
  const isFromHr = shift.source === 'hr';
  const overnightNote =
    shift.day === day
      ? t('shifts.endsOn', {date: formatDate(shift.end, timeZone)})
      : t('shifts.startsOn', {date: formatDate(shift.start, timeZone)});

  const editShift = () =>
    isFromHr
      ? showNotice(t('errors.shift_managed_by_hr'))
      : navigation.navigate(SHIFT_ROUTES.SHIFT_FORM, {shift});

  return (
    <RecordCard
      leading={<Avatar name={shift.userName} />}
      title={shift.userName}
      subtitle={joinDetails(formatShiftTimes(shift, timeZone), site?.name)}
      badges={
        getShiftPhase(shift, nowMs) === 'current' && (
          <StatusBadge
            fill="success"
            icon="clock-outline"
            label={t('shifts.onShift')}
          />
        )
      }
      note={joinDetails(
        endsOnLaterDay(shift, timeZone) && overnightNote,
        spansClockChange(shift, timeZone) &&
          t('shifts.clockChange', {length: formatShiftLength(shift)}),
        isAdmin && isFromHr && t('shifts.fromHr'),
      )}
      trailing={
        isAdmin && (
          <Icon
            name={isFromHr ? 'lock-outline' : 'chevron-right'}
            size={22}
            color="secondaryText"
          />
        )
      }
      onPress={isAdmin ? editShift : undefined}
    />
  );
};

export default ShiftListItem;
