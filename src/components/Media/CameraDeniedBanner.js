import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';

const CameraDeniedBanner = ({onOpenSettings}) => {
  const {t} = useTranslation();
  return (
    <Banner
      isAnnounced
      tone="warning"
      icon="camera-off-outline"
      message={t('errors.camera_denied')}
      action={{label: t('common.openSettings'), onPress: onOpenSettings}}
    />
  );
};

export default CameraDeniedBanner;
