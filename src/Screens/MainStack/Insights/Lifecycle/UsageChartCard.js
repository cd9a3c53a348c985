import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import ColumnChart from '@components/Charts/ColumnChart';
import {useTheme} from '@providers/ThemeProvider';
import {formatReading} from '@utils/describeSchedule';
import {formatAxisDate, formatHours} from '../formatMetrics';

/** Shows what the meter of `asset` has run, or its hours on loan if it has no meter. */
const UsageChartCard = ({asset: {meterReadAt, meterUnit}, usageWeeks}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const weekCount = usageWeeks.length;
  const {field, formatUsage, finding, emptyMessage} = meterReadAt
    ? {
        field: 'meterUsage',
        formatUsage: usage => formatReading(usage, meterUnit),
        finding: t('lifecycle.meterFinding', {
          context: meterUnit && 'unit',
          unit: meterUnit,
        }),
        emptyMessage: t('lifecycle.noMeterUsage', {weekCount}),
      }
    : {
        field: 'loanHours',
        formatUsage: formatHours,
        finding: t('lifecycle.usageFinding'),
        emptyMessage: t('lifecycle.noUsage', {weekCount}),
      };
  const isEmpty = usageWeeks.every(week => week[field] === 0);
  const describeWeek = week =>
    t('lifecycle.usageWeek', {
      date: formatAxisDate(week.startDate),
      usage: formatUsage(week[field]),
    });

  return (
    <ChartCard
      title={t('lifecycle.usage')}
      finding={!isEmpty && finding}
      notice={isEmpty && {icon: 'chart-bar', message: emptyMessage}}>
      <ColumnChart
        columns={usageWeeks.map(week => ({
          label: formatAxisDate(week.startDate),
          segments: [{value: week[field], color: colors.chartBar}],
        }))}
        description={usageWeeks.map(describeWeek).join(' ')}
      />
    </ChartCard>
  );
};

export default UsageChartCard;
