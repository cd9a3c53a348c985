import ChartRow from '@components/Charts/ChartRow';
import {useLookup} from '@providers/LookupProvider';
import {useRecordListOpener} from '../Records/useRecordListOpener';
import ComplianceCard from './ComplianceCard';
import DowntimeCard from './DowntimeCard';
import FailedItemsCard from './FailedItemsCard';
import IdleAssetsCard from './IdleAssetsCard';
import ResolutionTimeCard from './ResolutionTimeCard';
import SiteComparisonCard from './SiteComparisonCard';
import UtilisationCard from './UtilisationCard';
import VerifiedShareCard from './VerifiedShareCard';
import WeeklyInspectionsCard from './WeeklyInspectionsCard';
import WriteOffsCard from './WriteOffsCard';

/** @param {import('@api/insightsApi').Schemas['Analytics']} props.analytics */
const AnalyticsCards = ({analytics, scope}) => {
  const openRecords = useRecordListOpener(scope);
  const hasSeveralSites = useLookup('site').list.length > 1;
  const {compliance, inspections, downtime, resolution, utilisation} =
    analytics;

  return (
    <>
      <ChartRow>
        <ComplianceCard compliance={compliance} onOpenRecords={openRecords} />
        <VerifiedShareCard
          inspections={inspections}
          onOpenRecords={openRecords}
        />
      </ChartRow>
      {hasSeveralSites && !scope.siteId && (
        <ChartRow>
          <SiteComparisonCard scope={scope} onOpenRecords={openRecords} />
        </ChartRow>
      )}
      <ChartRow>
        <WeeklyInspectionsCard
          scope={scope}
          inspections={inspections}
          onOpenRecords={openRecords}
        />
        <FailedItemsCard
          items={inspections.mostFailedItems}
          onOpenRecords={openRecords}
        />
      </ChartRow>
      <ChartRow>
        <DowntimeCard downtime={downtime} onOpenRecords={openRecords} />
        <ResolutionTimeCard
          resolution={resolution}
          onOpenRecords={openRecords}
        />
      </ChartRow>
      <ChartRow>
        <UtilisationCard
          utilisation={utilisation}
          onOpenRecords={openRecords}
        />
        <IdleAssetsCard
          idleAssetCount={utilisation.idleAssetCount}
          scope={scope}
          onOpenRecords={openRecords}
        />
      </ChartRow>
      {analytics.writeOffs.length > 0 && (
        <ChartRow>
          <WriteOffsCard
            writeOffs={analytics.writeOffs}
            onOpenRecords={openRecords}
          />
        </ChartRow>
      )}
    </>
  );
};

export default AnalyticsCards;
