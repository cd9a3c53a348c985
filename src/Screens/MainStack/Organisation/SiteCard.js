import {useTranslation} from 'react-i18next';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {getTimeZoneCity} from './timeZones';

const SiteCard = ({site: {name, address, radiusM, timeZone}, ...cardProps}) => {
  const {t} = useTranslation();
  return (
    <RecordCard
      {...cardProps}
      leading={<IconCircle icon="map-marker-radius-outline" size={48} />}
      title={name}
      subtitle={address}
      note={t('sites.summary', {radiusM, city: getTimeZoneCity(timeZone)})}
    />
  );
};

export default SiteCard;
