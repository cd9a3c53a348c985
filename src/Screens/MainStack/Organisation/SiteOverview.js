import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ReadinessCountsCard from '@components/Assets/ReadinessCountsCard';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import LookupDetailPane from './LookupDetailPane';
import {ORGANISATION_ROUTES} from './routeNames';
import SiteCard from './SiteCard';
import {getTimeZoneCity} from './timeZones';

const LocationCard = ({site: {lat, lng, radiusM, timeZone}}) => {
  const {t} = useTranslation();
  return (
    <SectionCard title={t('sites.position')}>
      <ListRow
        leading={<IconCircle icon="crosshairs-gps" />}
        title={t('sites.coordinates')}
        subtitle={`${lat}, ${lng}`}
      />
      <ListRow
        leading={<IconCircle icon="map-marker-radius-outline" />}
        title={t('sites.radius', {radiusM})}
        subtitle={t('geofence.radiusHint')}
      />
      <ListRow
        leading={<IconCircle icon="clock-outline" />}
        title={t('sites.localTime', {city: getTimeZoneCity(timeZone)})}
        subtitle={t('sites.timeZoneHint')}
      />
    </SectionCard>
  );
};

const SiteOverview = ({id, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const site = useLookup('site').byId[id];
  return (
    <LookupDetailPane
      title={t('sites.title')}
      record={site}
      editAction={{
        label: t('sites.edit'),
        onPress: () => navigation.navigate(ORGANISATION_ROUTES.SITE_FORM, {id}),
      }}
      onClose={onClose}>
      <SiteCard site={site} />
      <ReadinessCountsCard title={t('sites.equipment')} siteId={id} />
      <LocationCard site={site} />
    </LookupDetailPane>
  );
};

export default SiteOverview;
