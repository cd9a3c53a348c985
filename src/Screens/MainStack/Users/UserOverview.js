import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScrollContent from '@components/Layout/ScrollContent';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {formatDate} from '@utils/dates';
import {getDisplayStatus} from './getDisplayStatus';
import UserAccessCard from './UserAccessCard';
import UserFactsCard from './UserFactsCard';
import UserListItem from './UserListItem';

const STATUSES_WITHOUT_NOTICE = ['active', 'no_sign_in'];

const UserOverview = ({user}) => {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const isCurrentUser = useCurrentUser().id === user.id;
  const status = getDisplayStatus(user);
  return (
    <ScrollContent>
      <UserListItem user={user} />
      {!STATUSES_WITHOUT_NOTICE.includes(status) && (
        <Banner
          tone={user.active ? 'warning' : 'info'}
          message={t(`person.notices.${status}`, {
            date:
              user.invitationExpiresAt && formatDate(user.invitationExpiresAt),
          })}
        />
      )}
      <UserFactsCard user={user} />
      {isAdmin && user.active && !isCurrentUser && (
        <UserAccessCard user={user} />
      )}
    </ScrollContent>
  );
};

export default UserOverview;
