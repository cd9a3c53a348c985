import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';
import {useSessionManager} from '@providers/RuntimeContext';
import {useSheet} from '@utils/Hooks/useSheet';
import {SETTINGS_ROUTES} from './routeNames';

const SharedModeCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {enableSharedMode, disableSharedMode, requestPassword} =
    useSessionManager();
  const roster = useSelector(state => state.session.roster);
  const enableSheet = useSheet();
  const disableSheet = useSheet();

  return (
    <>
      <SectionCard title={t('sharedMode.section')}>
        <SwitchRow
          leading={<IconCircle icon="account-switch-outline" />}
          label={t('sharedMode.label')}
          hint={t('sharedMode.hint')}
          value={roster !== null}
          onChange={roster ? disableSheet.openSheet : enableSheet.openSheet}
        />
        {roster && (
          <ListRow
            leading={<IconCircle icon="account-multiple-outline" />}
            title={t('routes.DeviceUsers')}
            subtitle={t('deviceUsers.count', {count: roster.users.length})}
            onPress={() => navigation.navigate(SETTINGS_ROUTES.DEVICE_USERS)}
          />
        )}
      </SectionCard>
      <ConfirmSheet
        {...enableSheet.props}
        title={t('sharedMode.enableTitle')}
        message={t('sharedMode.enableMessage')}
        confirmLabel={t('sharedMode.enable')}
        onConfirm={enableSharedMode}
      />
      <ConfirmSheet
        {...disableSheet.props}
        isDestructive
        title={t('sharedMode.disableTitle')}
        message={t('sharedMode.disableMessage')}
        confirmLabel={t('sharedMode.disable')}
        onConfirm={async () => (await requestPassword()) && disableSharedMode()}
      />
    </>
  );
};

export default SharedModeCard;
