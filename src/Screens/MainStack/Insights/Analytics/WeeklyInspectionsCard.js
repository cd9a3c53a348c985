import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChartCard from '@components/Charts/ChartCard';
import ColumnChart from '@components/Charts/ColumnChart';
import LegendItem from '@components/Charts/LegendItem';
import {useTheme} from '@providers/ThemeProvider';
import {formatAmount, formatAxisDate, formatRate} from '../formatMetrics';

const WeeklyInspectionsCard = ({inspections, onOpenRecords}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {totalCount, failedCount, weeks} = inspections;
  const passedCount = totalCount - failedCount;
  const describeWeek = week =>
    t('analytics.checks.week', {...week, date: formatAxisDate(week.startDate)});
  const openFailures = () =>
    onOpenRecords({
      entity: 'inspection',
      title: t('analytics.checks.records'),
      query: {result: 'fail'},
    });

  return (
    <ChartCard
      title={t('analytics.checks.title')}
      finding={
        totalCount > 0 &&
        formatAmount('analytics.checks.finding', totalCount, {
          rate: formatRate(passedCount / totalCount),
        })
      }
      notice={
        totalCount === 0 && {
          icon: 'clipboard-check-outline',
          message: t('analytics.checks.empty'),
        }
      }
      action={
        failedCount > 0 && {
          label: t('analytics.checks.action'),
          onPress: openFailures,
        }
      }>
      <ColumnChart
        columns={weeks.map(week => ({
          label: formatAxisDate(week.startDate),
          segments: [
            {value: week.passedCount, color: colors.chartBar},
            {value: week.failedCount, color: colors.danger},
          ],
        }))}
        description={weeks.map(describeWeek).join(' ')}
      />
      <View style={styles.legend}>
        <LegendItem
          label={t('result.pass')}
          value={passedCount}
          color={colors.chartBar}
        />
        <LegendItem
          label={t('result.fail')}
          value={failedCount}
          color={colors.danger}
        />
      </View>
    </ChartCard>
  );
};

export default WeeklyInspectionsCard;

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 24},
});
