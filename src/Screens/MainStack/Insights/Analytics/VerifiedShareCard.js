import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import RingChart from '@components/Charts/RingChart';
import {useTheme} from '@providers/ThemeProvider';
import {formatRate, formatShare} from '../formatMetrics';

const VerifiedShareCard = ({inspections, onOpenRecords}) => {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const {totalCount, verifiedCount, verifiedRate} = inspections;
  const unverifiedCount = totalCount - verifiedCount;
  const openUnverified = () =>
    onOpenRecords({
      entity: 'inspection',
      title: t('analytics.location.records'),
      query: {locationVerified: false},
    });

  return (
    <ChartCard
      title={t('analytics.location.title')}
      finding={
        totalCount > 0 &&
        t('analytics.location.finding', {
          count: totalCount,
          share: formatShare(verifiedCount, totalCount),
        })
      }
      notice={
        totalCount === 0 && {
          icon: 'map-marker-outline',
          message: t('analytics.checks.empty'),
        }
      }
      action={
        unverifiedCount > 0 && {
          label: t('analytics.location.action'),
          onPress: openUnverified,
        }
      }>
      <RingChart
        centreText={formatRate(verifiedRate)}
        segments={[
          {
            label: t('analytics.location.verified'),
            value: verifiedCount,
            color: colors.success,
          },
          {
            label: t('analytics.location.unverified'),
            value: unverifiedCount,
            color: fills.due.background,
          },
        ]}
      />
    </ChartCard>
  );
};

export default VerifiedShareCard;
