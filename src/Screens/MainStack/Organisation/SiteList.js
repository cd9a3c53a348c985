import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';
import LookupListScreen from '@components/Lists/LookupListScreen';
import {ORGANISATION_ROUTES} from './routeNames';
import {searchRecords} from '@utils/searchRecords';
import SiteCard from './SiteCard';

const SiteList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sites = useLookup('site').list;

  return (
    <LookupListScreen
      title={t('routes.Sites')}
      addAction={{
        label: t('sites.add'),
        onPress: () => navigation.navigate(ORGANISATION_ROUTES.SITE_FORM),
      }}
      searchLabel={t('sites.search')}
      selectRecords={({search}) =>
        searchRecords(sites, search, ['name', 'address'])
      }
      formatCount={count => t('sites.count', {count})}
      renderItem={site => (
        <SiteCard
          site={site}
          isSelected={site.id === selectedId}
          onPress={() => onSelect(site.id)}
        />
      )}
    />
  );
};

export default SiteList;
