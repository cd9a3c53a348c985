import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import UnsentBadge from '@components/Badges/UnsentBadge';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {joinDetails} from '@utils/text';
import {STOCKTAKE_ROUTES} from './routeNames';

/** An unsent `stocktake` has no result yet, so it does not open. */
const StocktakeListItem = ({stocktake}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatPlacement = usePlacementFormatter();
  const timeZone = useSiteTimeZone(stocktake.siteId);
  const author = useLookup('user').byId[stocktake.authorId];
  const {id, foundCount, missingCount, unexpectedCount} = stocktake;

  const stateProps = stocktake.isUnsent
    ? {
        badges: <UnsentBadge />,
        note: t('stocktake.scannedCount', {count: stocktake.assetIds.length}),
      }
    : {
        note: joinDetails(
          t('stocktake.foundCount', {count: foundCount}),
          missingCount && t('stocktake.missingCount', {count: missingCount}),
          unexpectedCount &&
            t('stocktake.unexpectedCount', {count: unexpectedCount}),
        ),
        isNoteUrgent: missingCount > 0,
        onPress: () =>
          navigation.navigate(STOCKTAKE_ROUTES.STOCKTAKE_DETAIL, {id}),
      };

  return (
    <RecordCard
      {...stateProps}
      leading={<IconCircle icon="barcode-scan" />}
      title={formatPlacement(stocktake)}
      subtitle={joinDetails(
        formatDateTime(stocktake.submittedAt, timeZone),
        author?.name,
      )}
    />
  );
};

export default StocktakeListItem;
