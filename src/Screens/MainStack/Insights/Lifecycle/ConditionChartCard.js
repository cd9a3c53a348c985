import {useTranslation} from 'react-i18next';
import ChartCard from '@components/Charts/ChartCard';
import TrendChart from '@components/Charts/TrendChart';
import {
  CONDITION_SCORES,
  describeCondition,
} from '@components/Condition/conditionScores';
import {getCurrentTime} from '@utils/clock';
import {formatDate, getLocalMoment} from '@utils/dates';
import {formatAxisDate} from '../formatMetrics';
import {describeConditionTrend} from './describeConditionTrend';

const POOR_SCORE = 2;

const ConditionChartCard = ({conditions, timeZone}) => {
  const {t} = useTranslation();
  const title = t('lifecycle.condition');
  if (conditions.length === 0) {
    return (
      <ChartCard
        title={title}
        notice={{icon: 'chart-line', message: t('lifecycle.noConditions')}}
      />
    );
  }

  const needsYear =
    getLocalMoment(getCurrentTime()).diff(conditions[0].assessedAt, 'years') >
    0;
  const points = conditions.map(({assessedAt, score}) => {
    const time = getLocalMoment(assessedAt, timeZone);
    return {
      label: needsYear ? time.format('MMM ’YY') : formatAxisDate(time),
      value: score,
      isDanger: score <= POOR_SCORE,
    };
  });
  const description = conditions
    .map(
      ({assessedAt, score}) =>
        `${formatDate(assessedAt, timeZone)}: ${describeCondition(score)}`,
    )
    .join('. ');

  return (
    <ChartCard
      title={title}
      finding={describeConditionTrend(conditions, timeZone)}>
      <TrendChart
        points={points}
        minimum={Math.min(...CONDITION_SCORES)}
        maximum={Math.max(...CONDITION_SCORES)}
        description={description}
      />
    </ChartCard>
  );
};

export default ConditionChartCard;
