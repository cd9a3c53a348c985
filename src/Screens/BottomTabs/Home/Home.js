import IdentifyButton from '@components/Buttons/IdentifyButton';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import Skeleton from '@components/States/Skeleton';
import {useSyncEngine} from '@providers/AccountContext';
import OpenIssuesCard from '@screens/MainStack/Issues/OpenIssuesCard';
import {hasAssets} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import EmptyHome from './EmptyHome';
import HomeHeader from './HomeHeader';

const Home = () => {
  const {synchroniseNow} = useSyncEngine();
  const hasAnyAsset = useLocalQuery(hasAssets);

  return (
    <ScreenLayout
      header={<HomeHeader isNewOrganisation={hasAnyAsset === false} />}
      floatingButton={hasAnyAsset && <IdentifyButton />}>
      <ScrollContent hasFloatingButton onRefresh={synchroniseNow}>
        {hasAnyAsset === undefined && <Skeleton />}
        {hasAnyAsset === false && <EmptyHome />}
        {hasAnyAsset && <OpenIssuesCard />}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Home;
