import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import ChartCard from '@components/Charts/ChartCard';
import ColumnChart from '@components/Charts/ColumnChart';
import LegendItem from '@components/Charts/LegendItem';
import {useTheme} from '@providers/ThemeProvider';
import {useSheet} from '@utils/Hooks/useSheet';
import {formatPeriod} from '@utils/periods';
import {formatAmount, formatAxisDate, formatRate} from '../formatMetrics';
import {getWeekDates} from './getWeekDates';

const WeeklyInspectionsCard = ({inspections, scope, onOpenRecords}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const sheet = useSheet();
  const {totalCount, failedCount, weeks} = inspections;
  const passedCount = totalCount - failedCount;
  const describeWeek = week =>
    t('analytics.checks.week', {...week, date: formatAxisDate(week.startDate)});
  const openResult = result =>
    onOpenRecords('inspections', t(`analytics.checks.records.${result}`), {
      result,
    });
  const openWeek = week =>
    onOpenRecords(
      'inspections',
      t('performance.counts.inspections'),
      getWeekDates(week, scope),
    );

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
      action={{label: t('analytics.checks.action'), onPress: sheet.openSheet}}>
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
          onPress={() => openResult('pass')}
        />
        <LegendItem
          label={t('result.fail')}
          value={failedCount}
          color={colors.danger}
          onPress={() => openResult('fail')}
        />
      </View>
      <OptionSheet
        {...sheet.props}
        title={t('analytics.checks.chooseWeek')}
        options={weeks
          .map(week => ({
            value: week,
            label: formatPeriod(getWeekDates(week, scope)),
            hint: t('analytics.checks.weekCounts', week),
          }))
          .reverse()}
        onChange={openWeek}
      />
    </ChartCard>
  );
};

export default WeeklyInspectionsCard;

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 24,
    marginVertical: -10,
  },
});
