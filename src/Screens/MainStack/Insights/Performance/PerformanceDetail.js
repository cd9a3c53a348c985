import {useTranslation} from 'react-i18next';
import ChartRow from '@components/Charts/ChartRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {useRecordListOpener} from '../Records/useRecordListOpener';
import {useScopeText} from '../useScopeText';
import RateCard from './RateCard';
import {RATES} from './rates';
import {usePerformance} from './usePerformance';

const RateCards = ({subject: {name, userId, teamId, metrics}, scope}) => {
  const {t} = useTranslation();
  const openRecords = useRecordListOpener({...scope, userId, teamId}, name);
  return RATES.map(rate => (
    <RateCard
      key={rate.name}
      rate={rate}
      metrics={metrics}
      onSelectCount={count =>
        openRecords(
          rate.listName,
          t(`performance.counts.${count.name}`),
          count.filters,
        )
      }
    />
  ));
};

/** Shows the user or team with `id`, or the total if `scope` includes neither. */
const PerformanceDetail = ({id, scope}) => {
  const {t} = useTranslation();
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

  return (
    <ScreenLayout
      header={<ScreenHeader title={subject.name} subtitle={scopeText} />}>
      <ScrollContent onRefresh={refetch}>
        <ChartRow>
          <RateCards subject={subject} scope={scope} />
        </ChartRow>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PerformanceDetail;
