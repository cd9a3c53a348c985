import {useHasRole} from '@providers/AccountContext';
import NoAssets from '@screens/MainStack/Assets/NoAssets';
import TodayShiftCard from '@screens/MainStack/Shifts/TodayShiftCard';
import NoChecks from './NoChecks';
import SetupCard from './SetupCard';

/** Home while the organisation has no assets. */
const EmptyHome = () => {
  const isSupervisor = useHasRole('supervisor');
  const isAdmin = useHasRole('admin');
  return (
    <>
      <TodayShiftCard />
      {isSupervisor ? <NoAssets /> : <NoChecks />}
      {isAdmin && <SetupCard hasAssets={false} hasAssignedCheck={false} />}
    </>
  );
};

export default EmptyHome;
