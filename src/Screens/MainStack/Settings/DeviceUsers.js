import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import Avatar from '@components/Icons/Avatar';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {useCurrentUser} from '@providers/AccountContext';
import {useSessionManager} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {useRosterUsers} from '@screens/auth/SharedMode/useRosterUsers';
import {useSheet} from '@utils/Hooks/useSheet';

/** The roster of this shared device, from which a Supervisor removes colleagues. */
const DeviceUsers = () => {
  const {t} = useTranslation();
  const {signOutUser} = useSessionManager();
  const {showSuccess} = useToast();
  const currentUser = useCurrentUser();
  const users = useRosterUsers();
  const removalSheet = useSheet();
  const [selectedUser, setSelectedUser] = useState({});
  const textValues = {name: selectedUser.name};

  const renderAction = user =>
    user.id === currentUser.id ? (
      <AppText variant="secondary">{t('deviceUsers.you')}</AppText>
    ) : (
      <LinkButton
        color="danger"
        label={t('deviceUsers.remove')}
        aria-label={t('deviceUsers.removeUser', {name: user.name})}
        onPress={() => {
          setSelectedUser(user);
          removalSheet.openSheet();
        }}
      />
    );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.DeviceUsers')}
          subtitle={t('deviceUsers.count', {count: users.length})}
        />
      }>
      <ScrollContent>
        <Banner message={t('deviceUsers.hint')} />
        <SectionCard>
          {users.map(user => (
            <ListRow
              key={user.id}
              leading={<Avatar name={user.name} />}
              title={user.name}
              subtitle={user.details ?? t(`roles.${user.role}`)}
              note={!user.sessionId && t('roster.needsPassword')}
              noteColor="warning"
              badge={renderAction(user)}
            />
          ))}
        </SectionCard>
      </ScrollContent>
      <ConfirmSheet
        {...removalSheet.props}
        isDestructive
        title={t('deviceUsers.removeTitle', textValues)}
        message={t('deviceUsers.removeMessage')}
        confirmLabel={t('deviceUsers.remove')}
        onConfirm={() => signOutUser(selectedUser.id)}
        onConfirmed={() => showSuccess(t('deviceUsers.removed', textValues))}
      />
    </ScreenLayout>
  );
};

export default DeviceUsers;
