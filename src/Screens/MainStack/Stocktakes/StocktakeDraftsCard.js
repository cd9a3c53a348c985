import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {listDrafts} from '@sync/queries/drafts';
import {formatDateTime} from '@utils/dates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {joinDetails} from '@utils/text';
import {STOCKTAKE_ROUTES} from './routeNames';

const StocktakeDraftsCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatPlacement = usePlacementFormatter();
  // Scans are saved without notifying queries, so the focus argument reloads them on return.
  const drafts = useLocalQuery(listDrafts, 'stocktake', useIsFocused());

  const resumeDraft = ({siteId, location}) =>
    navigation.navigate(STOCKTAKE_ROUTES.RUN_STOCKTAKE, {siteId, location});

  return drafts?.length > 0 ? (
    <SectionCard title={t('stocktake.unfinished', {count: drafts.length})}>
      {drafts.map(({key, draft}) => (
        <ListRow
          key={key}
          leading={<IconCircle icon="barcode-scan" />}
          title={formatPlacement(draft)}
          subtitle={joinDetails(
            t('stocktake.scannedCount', {count: draft.assetIds.length}),
            formatDateTime(draft.startedAt),
          )}
          onPress={() => resumeDraft(draft)}
        />
      ))}
    </SectionCard>
  ) : null;
};

export default StocktakeDraftsCard;
