import {useTranslation} from 'react-i18next';
import BarList from '@components/Charts/BarList';
import ChartCard from '@components/Charts/ChartCard';
import {joinDetails} from '@utils/text';
import {formatAmount, formatDuration} from '../formatFigures';

const ResolutionTimeCard = ({resolution}) => {
  const {t} = useTranslation();
  const {resolvedCount, meanHours, severities} = resolution;
  return (
    <ChartCard
      title={t('analytics.resolution.title')}
      finding={
        resolvedCount > 0 &&
        formatAmount('analytics.resolution.finding', resolvedCount, {
          duration: formatDuration(meanHours),
        })
      }
      notice={
        resolvedCount === 0 && {
          icon: 'timer-outline',
          message: t('analytics.resolution.empty'),
        }
      }>
      <BarList
        bars={severities.map(group => ({
          label: joinDetails(
            t(`severity.${group.severity}`),
            formatAmount('figures.issues', group.resolvedCount),
          ),
          value: group.meanHours,
          valueText: formatDuration(group.meanHours),
        }))}
      />
    </ChartCard>
  );
};

export default ResolutionTimeCard;
