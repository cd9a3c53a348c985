import IdentifyButton from '@components/Buttons/IdentifyButton';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import FirstSyncGate from '@components/States/FirstSyncGate';
import Skeleton from '@components/States/Skeleton';
import {useSyncEngine} from '@providers/AccountContext';
import BackupWarningBanner from '@screens/MainStack/Backups/BackupWarningBanner';
import RefusedWorkBanner from '@screens/MainStack/Sync/RefusedWorkBanner';
import {hasAssets} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import EmptyHome from './EmptyHome';
import FirstSyncCard from './FirstSyncCard';
import HomeCards from './HomeCards';
import HomeHeader from './HomeHeader';
import {useHomeSite} from './useHomeSite';

const Home = () => {
  const {synchroniseNow} = useSyncEngine();
  const hasAnyAsset = useLocalQuery(hasAssets);
  // In `HomeCards`, this query would start only after `hasAssets` had resolved.
  const homeSite = useHomeSite();
  const isLoading = hasAnyAsset === undefined || homeSite.isLoading;

  return (
    <ScreenLayout
      header={<HomeHeader isNewOrganisation={hasAnyAsset === false} />}
      floatingButton={hasAnyAsset && <IdentifyButton />}>
      <ScrollContent
        hasFloatingButton
        isWide={hasAnyAsset}
        onRefresh={synchroniseNow}>
        <RefusedWorkBanner />
        <BackupWarningBanner />
        <FirstSyncGate placeholder={hasAnyAsset && <FirstSyncCard />}>
          {isLoading && <Skeleton />}
          {!isLoading && !hasAnyAsset && <EmptyHome />}
          {!isLoading && hasAnyAsset && <HomeCards homeSite={homeSite} />}
        </FirstSyncGate>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Home;
