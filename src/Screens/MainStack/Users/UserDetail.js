import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useResendInvitationMutation,
  useSaveUserMutation,
} from '@api/organisationApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {formatDate} from '@utils/dates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {getDisplayStatus} from './getDisplayStatus';
import UserAccessCard from './UserAccessCard';
import UserListItem from './UserListItem';
import UserFactsCard from './UserFactsCard';
import {USER_ROUTES} from './routeNames';

const UserDetail = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const user = useLookup('user').byId[id];
  const isCurrentUser = useCurrentUser().id === id;
  const [saveUser] = useSaveUserMutation();
  const [resendInvitation] = useResendInvitationMutation();

  const [inviteUser, isInviting] = useAsyncAction(async () => {
    const {email} = await resendInvitation(id).unwrap();
    showSuccess(t('personForm.invited', {email}));
  });

  const [reactivateUser, isReactivating] = useAsyncAction(async () => {
    const {name} = await saveUser({id, active: true}).unwrap();
    showSuccess(t('person.reactivated', {name}));
  });

  if (!user) {
    return <PendingScreen title={t('person.title')} isMissing />;
  }

  const status = getDisplayStatus(user);
  const footerAction = {
    invited: {
      label: t('person.resend'),
      isLoading: isInviting,
      onPress: inviteUser,
    },
    deactivated: {
      label: t('person.reactivate'),
      isLoading: isReactivating,
      onPress: reactivateUser,
    },
  }[user.status];
  const editButton = status !== 'erased' && (
    <IconButton
      icon="pencil-outline"
      size={24}
      label={t('personForm.editTitle')}
      onPress={() => navigation.navigate(USER_ROUTES.USER_FORM, {id})}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('person.title')} actions={editButton} />}
      footer={footerAction && <ActionButton {...footerAction} />}>
      <ScrollContent>
        <UserListItem user={user} />
        {status !== 'active' && (
          <Banner
            tone={user.active ? 'warning' : 'info'}
            message={t(`person.notices.${status}`, {
              date:
                user.invitationExpiresAt &&
                formatDate(user.invitationExpiresAt),
            })}
          />
        )}
        <UserFactsCard user={user} />
        {user.active && !isCurrentUser && <UserAccessCard userId={id} />}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default UserDetail;
