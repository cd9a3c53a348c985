import {useHasRole} from '@providers/AccountContext';
import NoAssets from '@components/Assets/NoAssets';
import TodayShiftCard from '@screens/MainStack/Shifts/TodayShiftCard';
import NoAssignments from './NoAssignments';
import SetupCard from './SetupCard';

/** Home while the organisation has no assets. */
const EmptyHome = () => {
  const isSupervisor = useHasRole('supervisor');
  const isAdmin = useHasRole('admin');
  return (
    <>
      <TodayShiftCard />
      {isSupervisor ? <NoAssets /> : <NoAssignments />}
      {isAdmin && <SetupCard hasAssets={false} />}
    </>
  );
};

export default EmptyHome;
