import {useTranslation} from 'react-i18next';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import ListRow from '@components/Cards/ListRow';
import {useLookup} from '@providers/LookupProvider';
import {
  formatShiftLength,
  formatShiftTimes,
} from '@screens/MainStack/Shifts/shiftTimes';
import {formatDate} from '@utils/dates';
import {joinDetails, joinLines} from '@utils/text';
import {IMPORT_ACTIONS} from './importActions';

const PreviewRow = ({kind, item: {action, record, readiness}}) => {
  const {t} = useTranslation();
  const site = useLookup('site').byId[record.siteId];
  const user = useLookup('user').byId[record.userId];
  const template = useLookup('template').byId[record.templateId];
  const {icon, fill} = IMPORT_ACTIONS[action];
  const actionLabel = t(`imports.actions.${action}`);

  if (kind === 'shifts') {
    return (
      <ListRow
        title={user?.name}
        subtitle={joinDetails(
          `${formatDate(record.start, site?.timeZone)}, ${formatShiftTimes(record, site?.timeZone)}`,
          formatShiftLength(record),
          site?.name,
        )}
        badge={<StatusBadge icon={icon} fill={fill} label={actionLabel} />}
      />
    );
  }
  const lines = [
    joinDetails(actionLabel, record.assetTag, record.serial, site?.name),
    t('imports.assets.schedule', {
      name: template?.name,
      count: record.intervalDays,
    }),
    record.lastCheckAt &&
      t('imports.assets.lastCheck', {
        date: formatDate(record.lastCheckAt, site?.timeZone),
      }),
  ];
  return (
    <ListRow
      title={record.name}
      subtitle={joinLines(...lines)}
      badge={
        readiness && (
          <StatusBadge
            {...READINESS_STYLES[readiness]}
            label={t(`readiness.${readiness}`)}
          />
        )
      }
    />
  );
};

export default PreviewRow;
