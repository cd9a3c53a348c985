import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import Avatar from '@components/Icons/Avatar';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import TwoColumns from '@components/Layout/TwoColumns';
import UserQualificationsCard from '@components/Qualifications/UserQualificationsCard';
import AppText from '@components/Text/AppText';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import SignOutSheet from '@screens/auth/SignOutSheet';
import NotificationSettingsCard from '@screens/MainStack/Notifications/NotificationSettingsCard';
import {ORGANISATION_ROUTES} from '@screens/MainStack/Organisation/routeNames';
import PersonalDataCard from '@screens/MainStack/Privacy/PersonalDataCard';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';
import {version} from '../../../../package.json';
import AppearanceCard from './AppearanceCard';
import PublicStatusCard from './PublicStatusCard';
import {SETTINGS_ROUTES} from './routeNames';
import SecurityCard from './SecurityCard';
import SharedModeCard from './SharedModeCard';

const Settings = ({navigation}) => {
  const {t} = useTranslation();
  const {id, name, email, role} = useCurrentUser();
  const isAdmin = useHasRole('admin');
  const isSupervisor = useHasRole('supervisor');
  const isShared = useSelector(selectIsShared);
  const [organisation] = useLookup('organisation').list;
  const signOutSheet = useSheet();

  return (
    <ScreenLayout header={<ScreenHeader title={t('routes.Settings')} />}>
      <ScrollContent isWide>
        <TwoColumns
          start={
            <>
              <SectionCard>
                <ListRow
                  leading={<Avatar name={name} size={36} />}
                  title={name}
                  subtitle={joinDetails(t(`roles.${role}`), email)}
                  onPress={() =>
                    navigation.navigate(SETTINGS_ROUTES.PROFILE_FORM)
                  }
                />
                {isAdmin && organisation && (
                  <ListRow
                    leading={<IconCircle icon="domain" />}
                    title={organisation.name}
                    subtitle={t('organisation.title')}
                    onPress={() =>
                      navigation.navigate(ORGANISATION_ROUTES.ORGANISATION_FORM)
                    }
                  />
                )}
              </SectionCard>
              <UserQualificationsCard
                title={t('qualifications.ownTitle')}
                userId={id}
              />
              <SecurityCard />
              {isSupervisor && <SharedModeCard />}
              <NotificationSettingsCard />
            </>
          }
          end={
            <>
              <AppearanceCard />
              {isAdmin && organisation && (
                <PublicStatusCard organisation={organisation} />
              )}
              <PersonalDataCard />
              <SectionCard>
                <ListRow
                  leading={<IconCircle icon="logout" fill="danger" />}
                  title={t(
                    isShared ? 'sharedMode.signOut' : 'settings.signOut',
                  )}
                  titleColor="danger"
                  trailing={null}
                  onPress={signOutSheet.openSheet}
                />
              </SectionCard>
            </>
          }
        />
        <AppText variant="secondary" align="center">
          {t('settings.version', {version})}
        </AppText>
      </ScrollContent>
      <SignOutSheet {...signOutSheet.props} />
    </ScreenLayout>
  );
};

export default Settings;
