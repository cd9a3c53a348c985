import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useLookup} from '@providers/LookupProvider';
import ExplanationCard from './ExplanationCard';

const ICONS_BY_SECTION = {
  device: {
    location: 'map-marker-outline',
    camera: 'camera-outline',
    biometrics: 'fingerprint',
    sharedDevice: 'account-switch-outline',
  },
  records: {
    held: 'card-account-details-outline',
    readers: 'eye-outline',
    period: 'archive-clock-outline',
  },
  rights: {
    copy: 'tray-arrow-down',
    deletion: 'account-remove-outline',
    complaint: 'scale-balance',
  },
};

const PrivacyNotice = () => {
  const {t} = useTranslation();
  const [organisation] = useLookup('organisation').list;
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('privacyNotice.title')}
          subtitle={organisation?.name}
        />
      }>
      <ScrollContent>
        <Banner icon="shield-lock-outline" message={t('privacyNotice.intro')} />
        {Object.entries(ICONS_BY_SECTION).map(([section, icons]) => (
          <ExplanationCard
            key={section}
            translationKey={`privacyNotice.${section}`}
            icons={icons}
          />
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PrivacyNotice;
