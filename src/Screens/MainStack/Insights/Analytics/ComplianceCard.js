import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import RingChart from '@components/Charts/RingChart';
import {useTheme} from '@providers/ThemeProvider';
import {formatRate, formatShare} from '../formatMetrics';

const ComplianceCard = ({compliance}) => {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const {assetCount, inDateCount, inDateRate} = compliance;
  const segments = [
    {label: t('readiness.ready'), value: inDateCount, color: colors.success},
    {
      label: t('readiness.check_required'),
      value: compliance.awaitingCheckCount + compliance.overdueCount,
      color: fills.due.background,
    },
    {
      label: t('readiness.blocked'),
      value: compliance.outOfServiceCount,
      color: colors.danger,
    },
  ];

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
      <RingChart centreText={formatRate(inDateRate)} segments={segments} />
    </ChartCard>
  );
};

export default ComplianceCard;
