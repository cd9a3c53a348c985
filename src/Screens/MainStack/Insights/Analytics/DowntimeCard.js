import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import {formatAmount, formatDuration} from '../formatMetrics';
import AssetRows from './AssetRows';

const DowntimeCard = ({downtime, onOpenRecords}) => {
  const {t} = useTranslation();
  const {hours, assetCount, mostFrequentAssets} = downtime;
  const title = t('analytics.downtime.title');
  return (
    <ChartCard
      title={title}
      finding={
        assetCount > 0 &&
        formatAmount('analytics.downtime.finding', assetCount, {
          duration: formatDuration(hours),
        })
      }
      notice={
        assetCount === 0 && {
          icon: 'wrench-outline',
          message: t('analytics.downtime.empty'),
        }
      }
      action={{
        label: t('analytics.downtime.action'),
        onPress: () => onOpenRecords('outages', title),
      }}>
      <AssetRows
        caption={t('analytics.downtime.mostFrequent')}
        rows={mostFrequentAssets.map(({assetId, count}) => ({
          assetId,
          note: formatAmount('analytics.downtime.outages', count),
          onPress: () => onOpenRecords('outages', title, {assetId}),
        }))}
      />
    </ChartCard>
  );
};

export default DowntimeCard;
