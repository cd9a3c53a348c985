import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import DraftExitSheet from '@components/Drafts/DraftExitSheet';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import SelectionScanner from '@components/Scanner/SelectionScanner';
import PendingScreen from '@components/States/PendingScreen';
import {MAX_BULK_ASSET_COUNT} from '@constants/limits';
import {buildTransferEntry} from '@domain/transfers';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {useDraft} from '@utils/Hooks/useDraft';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import DestinationStep from './DestinationStep';

/** Unless `initialIds` is empty, it starts at the destination. */
const TransferAssets = ({draftKey, initialIds}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const sites = useLookup('site').list;
  const formatPlacement = usePlacementFormatter();
  const [isScanning, setIsScanning] = useState(initialIds.length === 0);
  const {draft, updateDraft, discardDraft, submitDraft} = useDraft(
    draftKey,
    () => ({
      assetIds: initialIds,
      siteId: sites.length === 1 ? sites[0].id : '',
      location: '',
    }),
  );
  const initialIdSet = new Set(initialIds);
  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: Boolean(draft?.assetIds.some(id => !initialIdSet.has(id))),
    discardDraft,
  });
  const updateAssetIds = useCallback(
    update => updateDraft(({assetIds}) => ({assetIds: update(assetIds)})),
    [updateDraft],
  );

  if (!draft) {
    return <PendingScreen title={t('routes.TransferAssets')} />;
  }
  const count = draft.assetIds.length;

  const submitTransfer = async () => {
    await submitDraft([buildTransferEntry(draft)]);
    showSuccess(t('transfer.done', {count, name: formatPlacement(draft)}));
    exitScreen();
  };

  return (
    <>
      {isScanning ? (
        <ScreenLayout
          header={
            <ScreenHeader
              leading="close"
              title={t('routes.TransferAssets')}
              subtitle={t('transfer.scanStep')}
              progress={0.5}
            />
          }
          footer={
            <ActionButton
              label={t('scanner.continueWith', {count})}
              disabledReason={count === 0 && t('transfer.noAssets')}
              onPress={() => setIsScanning(false)}
            />
          }>
          <SelectionScanner
            assetIds={draft.assetIds}
            maxCount={MAX_BULK_ASSET_COUNT}
            onChange={updateAssetIds}
          />
        </ScreenLayout>
      ) : (
        <DestinationStep
          draft={draft}
          onChange={changes => updateDraft(() => changes)}
          onScanMore={() => setIsScanning(true)}
          onSubmit={submitTransfer}
        />
      )}
      <DraftExitSheet
        {...sheetProps}
        title={t('transfer.exitTitle')}
        assetIds={[]}
      />
    </>
  );
};

export default TransferAssets;
