import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import {useLookup} from '@providers/LookupProvider';
import {listLocations} from '@sync/queries/placements';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';

/** Lists the sites, then their locations. `onSelect` receives `{siteId, location}`. */
const ScopeSheet = ({onSelect, ...sheetProps}) => {
  const {t} = useTranslation();
  const formatPlacement = usePlacementFormatter();
  const sites = useLookup('site').list;
  const locations = useLocalQuery(listLocations) ?? [];
  const scopes = [
    ...sites.map(({id}) => ({siteId: id, location: ''})),
    ...sites.flatMap(({id}) => locations.filter(({siteId}) => siteId === id)),
  ];

  return (
    <OptionSheet
      {...sheetProps}
      title={t('stocktake.chooseScope')}
      options={scopes.map((scope, index) => ({
        value: index,
        label: formatPlacement(scope),
        hint: scope.location ? undefined : t('stocktake.wholeSite'),
      }))}
      onChange={index => onSelect(scopes[index])}
    />
  );
};

export default ScopeSheet;
