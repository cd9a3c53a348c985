import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import Shifts from './Shifts';

const UserShifts = ({route}) => {
  const {t} = useTranslation();
  const isOwnShiftList = useCurrentUser().id === route.params.id;
  const isSupervisor = useHasRole('supervisor');

  return isOwnShiftList || isSupervisor ? (
    <Shifts initialFilters={{userId: route.params.id}} />
  ) : (
    <PendingScreen
      title={t('routes.Shifts')}
      error={{code: 'permission_denied'}}
    />
  );
};

export default UserShifts;
