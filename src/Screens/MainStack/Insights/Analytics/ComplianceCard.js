import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import RingChart from '@components/Charts/RingChart';
import {useTheme} from '@providers/ThemeProvider';
import {formatRate, formatShare} from '../formatMetrics';

const ComplianceCard = ({compliance}) => {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const {assetCount, inDateCount, inDateRate} = compliance;
  const colorsByCountName = {
    inDateCount: colors.success,
    awaitingCheckCount: colors.chartBar,
    overdueCount: fills.due.background,
    outOfServiceCount: colors.danger,
  };

  return (
    <ChartCard
      title={t('analytics.compliance.title')}
      finding={
        assetCount > 0 &&
        t('analytics.compliance.finding', {
          count: assetCount,
          share: formatShare(inDateCount, assetCount),
        })
      }
      notice={
        assetCount === 0 && {
          icon: 'toolbox-outline',
          message: t('analytics.compliance.empty'),
        }
      }>
      <RingChart
        centreText={formatRate(inDateRate)}
        segments={Object.entries(colorsByCountName).map(([name, color]) => ({
          label: t(`analytics.compliance.${name}`),
          value: compliance[name],
          color,
        }))}
      />
    </ChartCard>
  );
};

export default ComplianceCard;
