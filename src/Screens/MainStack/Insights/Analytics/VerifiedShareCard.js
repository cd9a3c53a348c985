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
  const buildSegment = (name, locationVerified) => ({
    label: t(`analytics.location.${name}`),
    onPress: () =>
      onOpenRecords('inspections', t(`analytics.location.records.${name}`), {
        locationVerified,
      }),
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
      }>
      <RingChart
        centreText={formatRate(verifiedRate)}
        segments={[
          {
            ...buildSegment('verified', true),
            value: verifiedCount,
            color: colors.success,
          },
          {
            ...buildSegment('unverified', false),
            value: unverifiedCount,
            color: fills.due.background,
          },
        ]}
      />
    </ChartCard>
  );
};

export default VerifiedShareCard;
