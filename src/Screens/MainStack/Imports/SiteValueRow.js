import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {ORGANISATION_ROUTES} from '@screens/MainStack/Organisation/routeNames';
import {useSheet} from '@utils/Hooks/useSheet';
import {buildRecordOptions} from '@utils/text';

const NEW_SITE = 'new';

/** A cell that names no site. A null `siteId` puts its rows at the default site. */
const SiteValueRow = ({kind, value, siteId, defaultSiteId, onChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const isAdmin = useHasRole('admin');
  const sites = useLookup('site');
  const defaultSite = sites.byId[defaultSiteId] ?? sites.list[0];
  // The server prefers a site with this name, which the user may have just added, to any mapping.
  const addedSite = sites.list.find(site => site.name === value);

  const newSiteOption = {
    value: NEW_SITE,
    label: t('imports.sites.newSite'),
    hint: t('imports.sites.newSiteHint'),
  };
  const options = [
    {
      value: null,
      label: t([`imports.${kind}.defaultSite`, 'imports.sites.defaultSite'], {
        name: defaultSite?.name,
      }),
    },
    ...buildRecordOptions(sites.list),
    ...(isAdmin ? [newSiteOption] : []),
  ];
  const selectedId = addedSite?.id ?? siteId;

  return (
    <>
      <ListRow
        leading={<Icon name="map-marker-outline" color="link" />}
        title={`“${value}”`}
        subtitle={options.find(option => option.value === selectedId)?.label}
        onPress={addedSite ? undefined : sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t('imports.sites.question', {value})}
        options={options}
        value={selectedId}
        onChange={choice =>
          choice === NEW_SITE
            ? navigation.navigate(ORGANISATION_ROUTES.SITE_FORM, {name: value})
            : onChange(choice)
        }
      />
    </>
  );
};

export default SiteValueRow;
