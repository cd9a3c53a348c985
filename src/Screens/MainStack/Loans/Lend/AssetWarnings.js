import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {formatDay, isPast} from '@utils/dates';
import {needsRecheck} from '@utils/describeAssetState';
import {describeUnavailability} from '@domain/loanRules';
import {useRefusalTitle} from './useRefusalTitle';

const describeDueCheck = (t, asset, timeZone) => {
  const {name, nextDueAt} = asset;
  if (isPast(nextDueAt)) {
    const when = formatDay(nextDueAt, timeZone);
    return {
      title: t('assetState.checkOverdue'),
      message: t('lend.checkOverdue', {name, when}),
    };
  }
  return needsRecheck(asset)
    ? {title: t('assetBanner.recheck'), message: t('lend.recheckDue', {name})}
    : null;
};

/** A banner for each item that cannot be lent or that needs a check first. */
const AssetWarnings = ({items, timeZone, onRemove}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refusalTitle = useRefusalTitle();

  return items.map(({asset}) => {
    if (asset.isBlockUnsubmitted) {
      return <BlockingDraftBanner key={asset.id} asset={asset} />;
    }
    const unavailability = describeUnavailability(asset);
    if (unavailability) {
      return (
        <Banner
          key={asset.id}
          tone="danger"
          icon="cancel"
          title={refusalTitle}
          message={unavailability}
          action={{
            label: t('lend.remove'),
            onPress: () => onRemove([asset.id]),
          }}
        />
      );
    }
    const dueCheck = describeDueCheck(t, asset, timeZone);
    return (
      dueCheck && (
        <Banner
          key={asset.id}
          tone="warning"
          icon="clock-alert-outline"
          {...dueCheck}
          action={{
            label: t('lend.checkNow'),
            onPress: () =>
              navigation.navigate(ROUTES.RUN_INSPECTION, {assetId: asset.id}),
          }}
        />
      )
    );
  });
};

export default AssetWarnings;
