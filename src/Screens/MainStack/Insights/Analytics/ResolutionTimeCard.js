import {useTranslation} from 'react-i18next';
import {SEVERITY_STYLES} from '@components/Badges/SeverityBadge';
import BarList from '@components/Charts/BarList';
import ChartCard from '@components/Charts/ChartCard';
import {joinDetails} from '@utils/text';
import {formatAmount, formatDuration} from '../formatMetrics';

const ResolutionTimeCard = ({resolution, onOpenRecords}) => {
  const {t} = useTranslation();
  const {resolvedCount, meanHours, severities} = resolution;
  const openIssues = filters =>
    onOpenRecords('resolvedIssues', t('analytics.resolution.records'), filters);
  const buildBar = severity => {
    const group = severities.find(candidate => candidate.severity === severity);
    const name = t(`severity.${severity}`);
    const onPress = () => openIssues({severity});
    return group
      ? {
          label: joinDetails(
            name,
            formatAmount('metrics.issues', group.resolvedCount),
          ),
          value: group.meanHours,
          valueText: formatDuration(group.meanHours),
          onPress,
        }
      : {label: name, value: 0, valueText: t('metrics.noData'), onPress};
  };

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
      }
      action={{
        label: t('analytics.resolution.action'),
        onPress: () => openIssues({}),
      }}>
      <BarList bars={Object.keys(SEVERITY_STYLES).reverse().map(buildBar)} />
    </ChartCard>
  );
};

export default ResolutionTimeCard;
