import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScrollContent from '@components/Layout/ScrollContent';
import {ROUTES} from '@constants/routeNames';
import {excludeUserRestrictions} from '@domain/restrictions';
import {useHasRole, useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import LifecycleCharts from '@screens/MainStack/Insights/Lifecycle/LifecycleCharts';
import RecentInspectionsCard from '@screens/MainStack/Inspections/RecentInspectionsCard';
import AssetHoldersCard from '@screens/MainStack/Loans/AssetHoldersCard';
import BookedPeriodsCard from '@screens/MainStack/Loans/Bookings/BookedPeriodsCard';
import EvidencePackCard from '@screens/MainStack/Reports/EvidencePackCard';
import {describeReadiness} from '@utils/describeRestriction';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import AssetDetailsCard from './AssetDetailsCard';
import AssetSummaryCard from './AssetSummaryCard';
import ReadinessBanner from './ReadinessBanner';
import RequirementsCard from './Requirements/RequirementsCard';

const AssetOverview = ({asset, openIssues, onSelectTab}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {synchroniseNow} = useSyncEngine();
  const isSupervisor = useHasRole('supervisor');
  const timeZone = useSiteTimeZone(asset.siteId);
  const templatesById = useLookup('template').byId;
  const {restrictions, readiness, user, userBlockReason} =
    useUserRestrictions(asset);
  const addPhotosAction = {
    label: t('assetDetail.addPhotos'),
    onPress: () => navigation.navigate(ROUTES.ASSET_FORM, {id: asset.id}),
  };

  return (
    <ScrollContent isWide onRefresh={synchroniseNow}>
      {readiness === 'ready' && userBlockReason ? (
        <ReadinessBanner readiness="unauthorised" reason={userBlockReason} />
      ) : (
        <ReadinessBanner
          readiness={readiness}
          reason={describeReadiness(excludeUserRestrictions(restrictions), {
            asset,
            issues: openIssues,
            templatesById,
            timeZone,
          })}
        />
      )}
      <RequirementsCard
        asset={asset}
        restrictions={restrictions}
        user={user}
        timeZone={timeZone}
        onOpenInspections={() => onSelectTab('checks')}
      />
      {isSupervisor && <AssetHoldersCard asset={asset} timeZone={timeZone} />}
      <BookedPeriodsCard asset={asset} timeZone={timeZone} />
      {asset.photoKeys.length === 0 && (
        <Banner
          icon="camera-outline"
          message={t('assetDetail.noPhotos')}
          action={isSupervisor && addPhotosAction}
        />
      )}
      <AssetSummaryCard asset={asset} timeZone={timeZone} />
      <LifecycleCharts asset={asset} timeZone={timeZone} />
      <RecentInspectionsCard
        asset={asset}
        onSeeAll={() => onSelectTab('checks')}
      />
      <AssetDetailsCard asset={asset} />
      {isSupervisor && <EvidencePackCard asset={asset} />}
    </ScrollContent>
  );
};

export default AssetOverview;
