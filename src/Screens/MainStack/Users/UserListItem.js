import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import RecordCard from '@components/Cards/RecordCard';
import Avatar from '@components/Icons/Avatar';
import {describeUserRole} from '@utils/describeUserRole';
import {joinDetails} from '@utils/text';
import {getDisplayStatus} from './getDisplayStatus';
import {useTeamNames} from './useTeamNames';

const ROLE_FILLS = {staff: 'primary', supervisor: 'teal', admin: 'purple'};

const STATUS_BADGES = {
  invited: {fill: 'due', icon: 'email-outline'},
  expired: {fill: 'overdue', icon: 'clock-alert-outline'},
  undelivered: {fill: 'danger', icon: 'email-alert-outline'},
  temporary_password: {fill: 'due', icon: 'key-outline'},
  deactivated: {fill: 'neutral', icon: 'account-off-outline'},
  erased: {fill: 'neutral', icon: 'eraser'},
};

const UserListItem = ({user, ...cardProps}) => {
  const {t} = useTranslation();
  const teamNames = useTeamNames(user);
  const status = getDisplayStatus(user);
  const badge = STATUS_BADGES[status];

  return (
    <RecordCard
      {...cardProps}
      leading={
        <Avatar
          name={user.name}
          size={48}
          fill={user.active ? ROLE_FILLS[user.role] : 'neutral'}
        />
      }
      title={user.name}
      subtitle={joinDetails(describeUserRole(user), teamNames)}
      badges={
        badge && (
          <StatusBadge {...badge} label={t(`people.statuses.${status}`)} />
        )
      }
    />
  );
};

export default UserListItem;
