import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import ColumnChart from '@components/Charts/ColumnChart';
import {useTheme} from '@providers/ThemeProvider';
import {formatAxisDate, formatHours} from '../formatMetrics';

const UsageChartCard = ({usageWeeks}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isEmpty = usageWeeks.every(({loanHours}) => loanHours === 0);
  const describeWeek = ({startDate, loanHours}) =>
    t('lifecycle.usageWeek', {
      date: formatAxisDate(startDate),
      hours: formatHours(loanHours),
    });

  return (
    <ChartCard
      title={t('lifecycle.usage')}
      finding={!isEmpty && t('lifecycle.usageFinding')}
      notice={
        isEmpty && {
          icon: 'chart-bar',
          message: t('lifecycle.noUsage', {weekCount: usageWeeks.length}),
        }
      }>
      <ColumnChart
        columns={usageWeeks.map(({startDate, loanHours}) => ({
          label: formatAxisDate(startDate),
          segments: [{value: loanHours, color: colors.chartBar}],
        }))}
        description={usageWeeks.map(describeWeek).join(' ')}
      />
    </ChartCard>
  );
};

export default UsageChartCard;
