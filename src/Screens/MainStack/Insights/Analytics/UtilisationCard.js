import {useTranslation} from 'react-i18next';
import ChartAction from '@components/Charts/ChartAction';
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

const UtilisationCard = ({utilisation, onOpenRecords}) => {
  const {t} = useTranslation();
  const {rate, hours, meterHours, assetCount, mostFrequentAssets} = utilisation;
  const hasUsage = assetCount > 0 || meterHours > 0;
  const finding = t(`analytics.utilisation.${getFindingKey(utilisation)}`, {
    rate: formatRate(rate),
    duration: formatDuration(hours),
    meterHours: meterHours > 0 && formatHours(meterHours),
  });
  const openLoans = filters =>
    onOpenRecords('loans', t('routes.Loans'), filters);
  const openReadings = () =>
    onOpenRecords('inspections', t('analytics.utilisation.readings'), {
      hasMeterHours: true,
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
      }
      action={
        assetCount > 0 && {
          label: t('analytics.utilisation.loansAction'),
          onPress: () => openLoans({}),
        }
      }>
      {rate !== null && <FractionBar fraction={rate} />}
      {meterHours > 0 && (
        <ChartAction
          label={t('analytics.utilisation.readingsAction')}
          onPress={openReadings}
        />
      )}
      {assetCount > 0 && (
        <AssetRows
          caption={t('analytics.utilisation.mostFrequent')}
          rows={mostFrequentAssets.map(({assetId, count}) => ({
            assetId,
            note: formatAmount('metrics.loans', count),
            onPress: () => openLoans({assetId}),
          }))}
        />
      )}
    </ChartCard>
  );
};

export default UtilisationCard;
