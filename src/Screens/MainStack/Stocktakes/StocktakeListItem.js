import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import UnsentBadge from '@components/Badges/UnsentBadge';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {joinDetails} from '@utils/text';
import {STOCKTAKE_ROUTES} from './routeNames';

const DiscrepancyBadges = ({stocktake: {missingCount, unexpectedCount}}) => {
  const {t} = useTranslation();
  return (
    <>
      {missingCount > 0 && (
        <StatusBadge
          fill="danger"
          icon="help-circle-outline"
          label={t('stocktake.missingCount', {count: missingCount})}
        />
      )}
      {unexpectedCount > 0 && (
        <StatusBadge
          fill="overdue"
          icon="map-marker-alert-outline"
          label={t('stocktake.unexpectedCount', {count: unexpectedCount})}
        />
      )}
    </>
  );
};

/** An unsent `stocktake` has no result yet, so it does not open. */
const StocktakeListItem = ({stocktake}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatPlacement = usePlacementFormatter();
  const timeZone = useSiteTimeZone(stocktake.siteId);
  const author = useLookup('user').byId[stocktake.authorId];
  const {id, foundCount} = stocktake;

  const stateProps = stocktake.isUnsent
    ? {
        badges: <UnsentBadge />,
        note: t('stocktake.scannedCount', {count: stocktake.assetIds.length}),
      }
    : {
        badges: <DiscrepancyBadges stocktake={stocktake} />,
        note: t('stocktake.foundCount', {count: foundCount}),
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
