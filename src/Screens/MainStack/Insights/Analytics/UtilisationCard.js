import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import FractionBar from '@components/Charts/FractionBar';
import {
  formatAmount,
  formatDuration,
  formatHours,
  formatRate,
} from '../formatMetrics';
import AssetRows from './AssetRows';

const getFindingKey = ({rate, meterHours}) => {
  if (rate === null) {
    return 'findingWithoutRate';
  }
  return meterHours > 0 ? 'meteredFinding' : 'finding';
};

const UtilisationCard = ({utilisation}) => {
  const {t} = useTranslation();
  const {rate, hours, meterHours, assetCount, mostFrequentAssets} = utilisation;
  const hasUsage = assetCount > 0 || meterHours > 0;
  const finding = t(`analytics.utilisation.${getFindingKey(utilisation)}`, {
    rate: formatRate(rate),
    duration: formatDuration(hours),
    meterHours: meterHours > 0 && formatHours(meterHours),
  });
  return (
    <ChartCard
      title={t('analytics.utilisation.title')}
      finding={hasUsage && finding}
      notice={
        !hasUsage && {
          icon: 'swap-horizontal',
          message: t('analytics.utilisation.empty'),
        }
      }>
      {rate !== null && <FractionBar fraction={rate} />}
      {assetCount > 0 && (
        <AssetRows
          caption={t('analytics.utilisation.mostFrequent')}
          rows={mostFrequentAssets.map(({assetId, count}) => ({
            assetId,
            note: formatAmount('metrics.loans', count),
          }))}
        />
      )}
    </ChartCard>
  );
};

export default UtilisationCard;
