import {useTranslation} from 'react-i18next';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import ListRow from '@components/Cards/ListRow';
import {useLookup} from '@providers/LookupProvider';
import {formatDate} from '@utils/dates';
import {describeInterval} from '@utils/describeSchedule';
import {joinDetails, joinLines} from '@utils/text';

const AssetPreviewRow = ({item: {action, record, readiness, schedules}}) => {
  const {t} = useTranslation();
  const site = useLookup('site').byId[record.siteId];
  const templatesById = useLookup('template').byId;

  const summary = joinDetails(
    t(`imports.actions.${action}`),
    record.assetTag,
    record.serial,
    site?.name,
    record.location,
  );
  const newAssetLines = [
    ...schedules.map(schedule =>
      joinDetails(
        templatesById[schedule.templateId]?.name,
        describeInterval(schedule),
      ),
    ),
    record.lastCheckAt &&
      t('imports.assets.lastCheck', {
        date: formatDate(record.lastCheckAt, site?.timeZone),
      }),
  ];
  return (
    <ListRow
      title={record.name}
      subtitle={
        action === 'create' ? joinLines(summary, ...newAssetLines) : summary
      }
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

export default AssetPreviewRow;
