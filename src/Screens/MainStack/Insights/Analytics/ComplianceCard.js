import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import RingChart from '@components/Charts/RingChart';
import {useTheme} from '@providers/ThemeProvider';
import {formatRate, formatShare} from '../formatMetrics';

const ComplianceCard = ({compliance, onOpenRecords}) => {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const {assetCount, inDateCount, inDateRate} = compliance;
  const buildSegment = (readiness, value, color) => {
    const label = t(`readiness.${readiness}`);
    const onPress = () => onOpenRecords('assets', label, {readiness});
    return {label, value, color, onPress};
  };
  const segments = [
    buildSegment('ready', inDateCount, colors.success),
    buildSegment(
      'check_required',
      compliance.awaitingCheckCount + compliance.overdueCount,
      fills.due.background,
    ),
    buildSegment('blocked', compliance.outOfServiceCount, colors.danger),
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
