import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import {formatAmount, formatDuration} from '../formatMetrics';
import AssetRows from './AssetRows';

const DowntimeCard = ({downtime}) => {
  const {t} = useTranslation();
  const {hours, assetCount, mostFrequentAssets} = downtime;
  return (
    <ChartCard
      title={t('analytics.downtime.title')}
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
      }>
      <AssetRows
        caption={t('analytics.downtime.mostFrequent')}
        rows={mostFrequentAssets.map(({assetId, count}) => ({
          assetId,
          note: formatAmount('analytics.downtime.outages', count),
        }))}
      />
    </ChartCard>
  );
};

export default DowntimeCard;
