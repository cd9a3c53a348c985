import {useCallback, useState} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {listAssetsByCode} from '@sync/queries/assetCodes';
import {listRecordsByIds} from '@sync/queries/records';
import {vibrateForScan} from './vibrateForScan';

/**
 * The state of an `AssetScanner`.
 * @param onAsset receives each scanned or selected asset. It returns, or resolves to, the props of
 *   the `Banner` to show, if any. The tones `warning` and `danger` are refusals, which vibrate differently.
 */
export const useAssetScanner = onAsset => {
  const {database} = useSyncEngine();
  const {showError} = useToast();
  // It has `feedback`, `unknownCode` or `candidates`, the assets that share a code.
  const [result, setResult] = useState({});

  const buildResult = async (assets, code) => {
    if (assets.length === 1) {
      return {feedback: await onAsset(assets[0])};
    }
    return assets.length === 0 ? {unknownCode: code} : {candidates: assets};
  };

  const matchCode = async code => {
    const assets = await listAssetsByCode(database, code);
    const newResult = await buildResult(assets, code);
    const isAccepted =
      assets.length === 1 &&
      !['warning', 'danger'].includes(newResult.feedback?.tone);
    vibrateForScan({isAccepted});
    setResult(newResult);
  };

  const selectAsset = async assetId =>
    setResult(
      await buildResult(await listRecordsByIds(database, 'asset', [assetId])),
    );

  return {
    result,
    matchCode: code => matchCode(code).catch(showError),
    /** Handles an asset that was chosen by hand as if it had been scanned. */
    selectAsset: assetId => selectAsset(assetId).catch(showError),
    clearResult: useCallback(() => setResult({}), []),
  };
};
