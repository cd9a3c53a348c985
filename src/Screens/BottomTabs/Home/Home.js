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

const Home = () => {
  const {synchroniseNow} = useSyncEngine();
  const hasAnyAsset = useLocalQuery(hasAssets);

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
          {hasAnyAsset === undefined && <Skeleton />}
          {hasAnyAsset === false && <EmptyHome />}
          {hasAnyAsset && <HomeCards />}
        </FirstSyncGate>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Home;
