import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScrollContent from '@components/Layout/ScrollContent';
import UserQualificationsCard from '@components/Qualifications/UserQualificationsCard';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {formatDate} from '@utils/dates';
import {getDisplayStatus} from './getDisplayStatus';
import UserAccessCard from './UserAccessCard';
import UserFactsCard from './UserFactsCard';
import UserListItem from './UserListItem';

const STATUSES_WITHOUT_NOTICE = ['active', 'no_sign_in'];

const UserOverview = ({user}) => {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const hasQualifications = useLookup('qualification').list.length > 0;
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
      <UserQualificationsCard
        title={t('qualifications.title')}
        userId={user.id}
        isShownIfEmpty={user.active && hasQualifications}
      />
      {isAdmin && user.active && !isCurrentUser && (
        <UserAccessCard user={user} />
      )}
    </ScrollContent>
  );
};

export default UserOverview;
