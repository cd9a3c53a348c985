import {useNavigation} from '@react-navigation/native';
import ChartRow from '@components/Charts/ChartRow';
import {INSIGHT_ROUTES} from '../routeNames';
import {useScopeText} from '../useScopeText';
import ComplianceCard from './ComplianceCard';
import DowntimeCard from './DowntimeCard';
import FailedItemsCard from './FailedItemsCard';
import IdleAssetsCard from './IdleAssetsCard';
import ResolutionTimeCard from './ResolutionTimeCard';
import UtilisationCard from './UtilisationCard';
import VerifiedShareCard from './VerifiedShareCard';
import WeeklyInspectionsCard from './WeeklyInspectionsCard';
import WriteOffsCard from './WriteOffsCard';

/** @param {import('@api/insightsApi').Schemas['Analytics']} props.analytics */
const AnalyticsCards = ({analytics, scope}) => {
  const navigation = useNavigation();
  const subtitle = useScopeText(scope);
  const {compliance, inspections, downtime, resolution, utilisation} =
    analytics;
  const openRecords = ({entity, title, query}) =>
    navigation.navigate(INSIGHT_ROUTES.METRIC_RECORDS, {
      entity,
      title,
      subtitle,
      query: {...scope, ...query},
    });

  return (
    <>
      <ChartRow>
        <ComplianceCard compliance={compliance} />
        <VerifiedShareCard
          inspections={inspections}
          onOpenRecords={openRecords}
        />
      </ChartRow>
      <ChartRow>
        <WeeklyInspectionsCard
          inspections={inspections}
          onOpenRecords={openRecords}
        />
        <FailedItemsCard items={inspections.mostFailedItems} />
      </ChartRow>
      <ChartRow>
        <DowntimeCard downtime={downtime} />
        <ResolutionTimeCard resolution={resolution} />
      </ChartRow>
      <ChartRow>
        <UtilisationCard utilisation={utilisation} />
        <IdleAssetsCard
          idleAssetCount={utilisation.idleAssetCount}
          scope={scope}
          onOpenRecords={openRecords}
        />
      </ChartRow>
      {analytics.writeOffs.length > 0 && (
        <ChartRow>
          <WriteOffsCard writeOffs={analytics.writeOffs} />
        </ChartRow>
      )}
    </>
  );
};

export default AnalyticsCards;
