import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {useLookup} from '@providers/LookupProvider';
import {ORGANISATION_ROUTES} from './routeNames';
import SiteList from './SiteList';
import SiteOverview from './SiteOverview';

const Sites = () => {
  const {t} = useTranslation();
  const [firstSite] = useLookup('site').list;
  return (
    <SplitView
      ListPane={SiteList}
      DetailPane={SiteOverview}
      detailRoute={ORGANISATION_ROUTES.SITE_FORM}
      defaultId={firstSite?.id}
      placeholder={{
        icon: 'map-marker-radius-outline',
        title: t('sites.title'),
        message: t('sites.selectHint'),
      }}
    />
  );
};

export default Sites;
