import {useTranslation} from 'react-i18next';
import {loadBlockFeedback} from '@components/Scanner/scanFeedback';
import {useAssetScanner} from '@components/Scanner/useAssetScanner';
import {isInScope} from '@domain/placements';
import {addScan, removeScan} from '@domain/stocktakes';
import {useSyncEngine} from '@providers/AccountContext';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';

/** A `useAssetScanner` that counts every asset. Its feedback is never green, which means In date. */
export const useStocktakeScanner = (draft, updateDraft) => {
  const {t} = useTranslation();
  const {database} = useSyncEngine();
  const formatPlacement = usePlacementFormatter();

  const buildWarning = asset => {
    if (!isInScope(draft, asset)) {
      const name = formatPlacement(asset);
      return {tone: 'warning', message: t('stocktake.listedElsewhere', {name})};
    }
    return asset.loanDueAt
      ? {tone: 'warning', message: t('stocktake.stillOnLoan')}
      : {};
  };

  const undoScan = assetId => {
    updateDraft(currentDraft => removeScan(currentDraft, assetId));
    scanner.clearResult();
  };

  const scanner = useAssetScanner(async asset => {
    const {id, assetTag} = asset;
    const context = draft.assetIds.includes(id) ? 'repeat' : undefined;
    updateDraft(currentDraft => addScan(currentDraft, asset));
    return {
      icon: 'playlist-check',
      title: t('stocktake.counted', {assetTag, context}),
      action: {label: t('stocktake.undo'), onPress: () => undoScan(id)},
      ...buildWarning(asset),
      ...(await loadBlockFeedback(database, asset)),
    };
  });
  return scanner;
};
