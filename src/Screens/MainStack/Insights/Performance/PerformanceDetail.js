import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ChartRow from '@components/Charts/ChartRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {joinDetails} from '@utils/text';
import {INSIGHT_ROUTES} from '../routeNames';
import {useScopeText} from '../useScopeText';
import RateCard from './RateCard';
import {RATES} from './rates';
import {usePerformance} from './usePerformance';

const TEAM_PARAMETERS = {assignment: 'creditedTeamId', inspection: 'teamId'};

/** Shows the user or team with `id`, or the total if `scope` includes neither. */
const PerformanceDetail = ({id, scope}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scopeText = useScopeText(scope);
  const {subjects, error, refetch} = usePerformance(scope);
  if (!subjects) {
    return (
      <PendingScreen
        title={t('performance.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const subject =
    [...subjects.users, ...subjects.teams].find(
      candidate => candidate.id === id,
    ) ?? subjects.total;
  const {startDate, endDate, siteId} = scope;
  const openRecords = (entity, count) =>
    navigation.navigate(INSIGHT_ROUTES.METRIC_RECORDS, {
      entity,
      title: t(`performance.counts.${count.name}`),
      subtitle: joinDetails(subject.name, scopeText),
      query: {
        startDate,
        endDate,
        siteId,
        userId: subject.userId,
        [TEAM_PARAMETERS[entity]]: subject.teamId,
        ...count.query,
      },
    });

  return (
    <ScreenLayout
      header={<ScreenHeader title={subject.name} subtitle={scopeText} />}>
      <ScrollContent onRefresh={refetch}>
        <ChartRow>
          {RATES.map(rate => (
            <RateCard
              key={rate.name}
              rate={rate}
              metrics={subject.metrics}
              onSelectCount={count => openRecords(rate.entity, count)}
            />
          ))}
        </ChartRow>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PerformanceDetail;
