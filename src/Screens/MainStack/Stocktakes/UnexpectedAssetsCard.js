import {useTranslation} from 'react-i18next';
import {isInScope} from '@domain/placements';
import {isArchived} from '@domain/restrictions';
import {buildTransferEntry} from '@domain/transfers';
import {useHasRole, useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import DiscrepancyCard from './DiscrepancyCard';
import {useUnresolvedAssets} from './useUnresolvedAssets';

const UnexpectedAssetsCard = ({stocktake}) => {
  const {t} = useTranslation();
  const {outbox} = useSyncEngine();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const formatPlacement = usePlacementFormatter();
  const {siteId, location, unexpectedAssetIds} = stocktake;
  const assetIds = useUnresolvedAssets(stocktake, unexpectedAssetIds)
    .filter(asset => !isInScope(stocktake, asset))
    .map(({id}) => id);
  const count = assetIds.length;

  const [transferAssets] = useAsyncAction(async () => {
    await outbox.submitEntries([
      buildTransferEntry({assetIds, siteId, location}),
    ]);
    showSuccess(t('transfer.done', {count, name: formatPlacement(stocktake)}));
  });

  return (
    <DiscrepancyCard
      title={t('stocktake.unexpected')}
      action={
        isSupervisor &&
        count > 0 && {label: t('stocktake.moveHere'), onPress: transferAssets}
      }
      assetIds={unexpectedAssetIds}
      describeAsset={asset =>
        isArchived(asset)
          ? t('stocktake.archived')
          : t('stocktake.listedAt', {name: formatPlacement(asset)})
      }
    />
  );
};

export default UnexpectedAssetsCard;
