import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import {useLookup} from '@providers/LookupProvider';
import {
  formatShiftLength,
  formatShiftTimes,
} from '@screens/MainStack/Shifts/shiftTimes';
import {formatDate} from '@utils/dates';
import {joinDetails, joinLines} from '@utils/text';
import ActionBadge from './ActionBadge';

const ShiftPreviewRow = ({item: {action, record, replacedShifts}}) => {
  const {t} = useTranslation();
  const sitesById = useLookup('site').byId;
  const user = useLookup('user').byId[record.userId];
  const {name: siteName, timeZone} = sitesById[record.siteId] ?? {};

  const describeReplacedShift = shift =>
    joinDetails(
      t('imports.shifts.replaces', {times: formatShiftTimes(shift, timeZone)}),
      shift.siteId !== record.siteId && sitesById[shift.siteId]?.name,
    );

  return (
    <ListRow
      title={user?.name}
      subtitle={joinLines(
        `${formatDate(record.start, timeZone)}, ${formatShiftTimes(record, timeZone)}`,
        joinDetails(formatShiftLength(record), siteName),
        ...replacedShifts.map(describeReplacedShift),
      )}
      badge={<ActionBadge action={action} />}
    />
  );
};

export default ShiftPreviewRow;
