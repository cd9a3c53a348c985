import {useTranslation} from 'react-i18next';
import RecordCard from '@components/Cards/RecordCard';
import Icon from '@components/Icons/Icon';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import LookupListScreen from './LookupListScreen';
import {ORGANISATION_ROUTES} from './routeNames';
import {searchRecords} from './searchRecords';
import {getTimeZoneCity} from './timeZones';

const Sites = ({navigation}) => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const openForm = id =>
    navigation.navigate(ORGANISATION_ROUTES.SITE_FORM, {id});

  return (
    <LookupListScreen
      title={t('routes.Sites')}
      addAction={{label: t('sites.add'), onPress: () => openForm()}}
      searchLabel={t('sites.search')}
      selectRecords={({search}) =>
        searchRecords(sites, search, ['name', 'address'])
      }
      formatCount={count => t('sites.count', {count})}
      renderItem={({id, name, address, radiusM, timeZone}) => (
        <RecordCard
          leading={<IconCircle icon="map-marker-radius-outline" size={48} />}
          title={name}
          subtitle={address}
          note={t('sites.summary', {radiusM, city: getTimeZoneCity(timeZone)})}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          onPress={() => openForm(id)}
        />
      )}
    />
  );
};

export default Sites;
