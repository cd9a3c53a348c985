import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import DraftExitSheet from '@components/Drafts/DraftExitSheet';
import PendingScreen from '@components/States/PendingScreen';
import {
  buildStocktakeEntry,
  buildStocktakeKey,
  computeStocktakeResult,
  createStocktakeDraft,
} from '@domain/stocktakes';
import {useToast} from '@providers/ToastProvider';
import {listAssetsInScope} from '@sync/queries/placements';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useDraft} from '@utils/Hooks/useDraft';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import StocktakeResult from './StocktakeResult';
import StocktakeScanner from './StocktakeScanner';

/** Starts a stocktake of `scope`, a `{siteId, location}`, or resumes its draft. */
const RunStocktake = ({scope}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [isScanning, setIsScanning] = useState(true);
  const listedAssets = useLocalQuery(listAssetsInScope, scope);
  const {draft, updateDraft, discardDraft, submitDraft} = useDraft(
    buildStocktakeKey(scope),
    () => createStocktakeDraft(scope),
  );
  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: draft?.assetIds.length > 0,
    discardDraft,
  });
  const [finishStocktake, isFinishing] = useAsyncAction(async () => {
    await submitDraft([buildStocktakeEntry(draft)]);
    showSuccess(t('stocktake.saved'));
    exitScreen();
  });

  if (!draft || !listedAssets) {
    return <PendingScreen title={t('stocktake.title')} />;
  }
  const stocktake = {...draft, ...computeStocktakeResult(draft, listedAssets)};

  return (
    <>
      {isScanning ? (
        <StocktakeScanner
          stocktake={stocktake}
          updateDraft={updateDraft}
          onReview={() => setIsScanning(false)}
        />
      ) : (
        <StocktakeResult
          stocktake={stocktake}
          footer={
            <>
              <ActionButton
                variant="secondary"
                label={t('stocktake.scanMore')}
                onPress={() => setIsScanning(true)}
              />
              <ActionButton
                label={t('stocktake.finish')}
                isLoading={isFinishing}
                onPress={finishStocktake}
              />
            </>
          }
        />
      )}
      <DraftExitSheet
        {...sheetProps}
        title={t('stocktake.exitTitle')}
        assetIds={[]}
      />
    </>
  );
};

export default RunStocktake;
