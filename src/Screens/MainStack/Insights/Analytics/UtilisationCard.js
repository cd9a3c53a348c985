import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import FractionBar from '@components/Charts/FractionBar';
import {formatAmount, formatDuration, formatRate} from '../formatMetrics';
import AssetRows from './AssetRows';

const UtilisationCard = ({utilisation}) => {
  const {t} = useTranslation();
  const {rate, hours, assetCount, mostFrequentAssets} = utilisation;
  const finding = t(
    rate === null
      ? 'analytics.utilisation.findingWithoutRate'
      : 'analytics.utilisation.finding',
    {
      rate: formatRate(rate),
      duration: formatDuration(hours),
    },
  );
  return (
    <ChartCard
      title={t('analytics.utilisation.title')}
      finding={assetCount > 0 && finding}
      notice={
        assetCount === 0 && {
          icon: 'swap-horizontal',
          message: t('analytics.utilisation.empty'),
        }
      }>
      {rate !== null && <FractionBar fraction={rate} />}
      <AssetRows
        caption={t('analytics.utilisation.mostFrequent')}
        rows={mostFrequentAssets.map(({assetId, count}) => ({
          assetId,
          note: formatAmount('metrics.loans', count),
        }))}
      />
    </ChartCard>
  );
};

export default UtilisationCard;
