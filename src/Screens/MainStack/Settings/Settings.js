import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import Avatar from '@components/Icons/Avatar';
import Icon from '@components/Icons/Icon';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useCurrentUser} from '@providers/AccountContext';
import {useSessionManager} from '@providers/RuntimeContext';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';

const Settings = () => {
  const {t} = useTranslation();
  const {name, email, role} = useCurrentUser();
  const {endSession} = useSessionManager();
  const signOutSheet = useSheet();

  return (
    <ScreenLayout header={<ScreenHeader title={t('routes.Settings')} />}>
      <ScrollContent>
        <SectionCard>
          <ListRow
            leading={<Avatar name={name} size={48} />}
            title={name}
            subtitle={joinDetails(t(`roles.${role}`), email)}
          />
          <ListRow
            leading={<Icon name="logout" color="danger" />}
            title={t('settings.signOut')}
            titleColor="danger"
            onPress={signOutSheet.openSheet}
          />
        </SectionCard>
      </ScrollContent>
      <ConfirmSheet
        {...signOutSheet.props}
        isDestructive
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirmed={endSession}
      />
    </ScreenLayout>
  );
};

export default Settings;
