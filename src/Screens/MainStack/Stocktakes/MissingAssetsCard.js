import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {buildMissingReportEntry, canReportMissing} from '@domain/missingReport';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {formatDay} from '@utils/dates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useSheet} from '@utils/Hooks/useSheet';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import DiscrepancyCard from './DiscrepancyCard';
import {useUnresolvedAssets} from './useUnresolvedAssets';

const MissingAssetsCard = ({stocktake}) => {
  const {t} = useTranslation();
  const {outbox} = useSyncEngine();
  const {showSuccess} = useToast();
  const formatPlacement = usePlacementFormatter();
  const timeZone = useSiteTimeZone(stocktake.siteId);
  const sheet = useSheet();
  const assets = useUnresolvedAssets(
    stocktake,
    stocktake.missingAssetIds,
  ).filter(canReportMissing);
  const count = assets.length;

  const [reportMissing] = useAsyncAction(async () => {
    const note = t('stocktake.missingNote', {name: formatPlacement(stocktake)});
    await outbox.submitEntries([
      buildMissingReportEntry({assetIds: assets.map(({id}) => id), note}),
    ]);
    showSuccess(t('stocktake.markedMissing', {count}));
  });

  const describeAsset = ({missingSince, lastSeen}) => {
    if (missingSince) {
      return t('stocktake.alreadyMissing');
    }
    return lastSeen
      ? t('stocktake.lastSeen', {day: formatDay(lastSeen.seenAt, timeZone)})
      : t('stocktake.neverSeen');
  };

  return (
    <>
      <DiscrepancyCard
        title={t('stocktake.missing')}
        action={
          count > 0 && {label: t('missing.confirm'), onPress: sheet.openSheet}
        }
        assetIds={stocktake.missingAssetIds}
        describeAsset={describeAsset}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('stocktake.markMissingTitle', {count})}
        message={t('stocktake.markMissingMessage', {
          count,
          name: assets[0]?.name,
          assetTag: assets[0]?.assetTag,
        })}
        confirmLabel={t('missing.confirm')}
        onConfirmed={reportMissing}
      />
    </>
  );
};

export default MissingAssetsCard;
