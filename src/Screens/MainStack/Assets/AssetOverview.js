import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScrollContent from '@components/Layout/ScrollContent';
import {ROUTES} from '@constants/routeNames';
import {useHasRole, useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import LifecycleCharts from '@screens/MainStack/Insights/Lifecycle/LifecycleCharts';
import RecentInspectionsCard from '@screens/MainStack/Inspections/RecentInspectionsCard';
import OpenIssuesCard from '@screens/MainStack/Issues/OpenIssuesCard';
import EvidencePackCard from '@screens/MainStack/Reports/EvidencePackCard';
import AssetBanner from './AssetBanner';
import AssetDetailsCard from './AssetDetailsCard';
import AssetSummaryCard from './AssetSummaryCard';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';

const AssetOverview = ({asset, openIssues, onSelectTab}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {synchroniseNow} = useSyncEngine();
  const isSupervisor = useHasRole('supervisor');
  const site = useLookup('site').byId[asset.siteId];
  const addPhotosAction = {
    label: t('assetDetail.addPhotos'),
    onPress: () => navigation.navigate(ROUTES.ASSET_FORM, {id: asset.id}),
  };

  return (
    <ScrollContent isWide onRefresh={synchroniseNow}>
      <BlockingDraftBanner asset={asset} />
      <AssetBanner
        asset={asset}
        openIssues={openIssues}
        timeZone={site?.timeZone}
      />
      {asset.photoKeys.length === 0 && (
        <Banner
          icon="camera-outline"
          message={t('assetDetail.noPhotos')}
          action={isSupervisor && addPhotosAction}
        />
      )}
      <AssetSummaryCard asset={asset} site={site} />
      <LifecycleCharts asset={asset} timeZone={site?.timeZone} />
      {openIssues.length > 0 && (
        <OpenIssuesCard
          assetId={asset.id}
          onSeeAll={() => onSelectTab('issues')}
        />
      )}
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
