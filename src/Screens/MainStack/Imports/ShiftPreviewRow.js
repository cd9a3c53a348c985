import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import ListRow from '@components/Cards/ListRow';
import {useLookup} from '@providers/LookupProvider';
import {
  formatShiftLength,
  formatShiftTimes,
} from '@screens/MainStack/Shifts/shiftTimes';
import {formatDate} from '@utils/dates';
import {joinDetails} from '@utils/text';
import {IMPORT_ACTIONS} from './importActions';

const ShiftPreviewRow = ({item: {action, record}}) => {
  const {t} = useTranslation();
  const site = useLookup('site').byId[record.siteId];
  const user = useLookup('user').byId[record.userId];
  const {icon, fill} = IMPORT_ACTIONS[action];

  return (
    <ListRow
      title={user?.name}
      subtitle={joinDetails(
        `${formatDate(record.start, site?.timeZone)}, ${formatShiftTimes(record, site?.timeZone)}`,
        formatShiftLength(record),
        site?.name,
      )}
      badge={
        <StatusBadge
          icon={icon}
          fill={fill}
          label={t(`imports.actions.${action}`)}
        />
      }
    />
  );
};

export default ShiftPreviewRow;
