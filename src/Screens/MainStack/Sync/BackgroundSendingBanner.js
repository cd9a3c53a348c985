import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useSystemSetting} from '@utils/Hooks/useSystemSetting';

/** Says what this device does with unsent work once the app has left the screen. */
const BackgroundSendingBanner = () => {
  const {t} = useTranslation();
  const {backgroundTask, permissions} = usePlatformServices();
  const availability = useSystemSetting(backgroundTask.getAvailability);
  const isDisabled = availability === 'disabled';

  return availability ? (
    <Banner
      tone={isDisabled ? 'warning' : 'info'}
      title={t('sync.background.title')}
      message={t(`sync.background.${availability}`)}
      action={
        isDisabled && {
          label: t('common.openSettings'),
          onPress: permissions.openSettings,
        }
      }
    />
  ) : null;
};

export default BackgroundSendingBanner;
