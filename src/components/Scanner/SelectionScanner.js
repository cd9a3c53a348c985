import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import AssetPickerSheet from '@components/Assets/AssetPickerSheet';
import AssetRowList from '@components/Assets/AssetRowList';
import {usePickByCamera} from '@components/Assets/pickRequests';
import LinkButton from '@components/Buttons/LinkButton';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {addIds, describePickRefusal, removeId} from '@domain/assetSelection';
import {useSyncEngine} from '@providers/AccountContext';
import {useSheet} from '@utils/Hooks/useSheet';
import AssetScanner from './AssetScanner';
import {buildRefusalFeedback, loadBlockFeedback} from './scanFeedback';
import {useAssetScanner} from './useAssetScanner';

/**
 * An `AssetScanner` that adds each scanned asset to a list, which also has a search.
 * @param {(update: (assetIds: string[]) => string[]) => void} props.onChange a stable function. It receives
 *   an updater, because two scans can arrive between renders.
 * @param [props.isForLoan] and `maxCount`: see `AssetOptionList`
 */
const SelectionScanner = ({
  assetIds,
  onChange,
  isForLoan,
  maxCount,
  children,
}) => {
  const {t} = useTranslation();
  const {database} = useSyncEngine();
  const searchSheet = useSheet();

  const scanner = useAssetScanner(async asset => {
    const {id, assetTag} = asset;
    const blockFeedback = await loadBlockFeedback(database, asset);
    if (assetIds.includes(id)) {
      return {title: t('scanner.alreadyAdded', {assetTag}), ...blockFeedback};
    }
    const refusalReason = describePickRefusal(asset, {isForLoan});
    if (refusalReason) {
      return {...buildRefusalFeedback(asset, refusalReason), ...blockFeedback};
    }
    onChange(ids => addIds(ids, [id]));
    return {
      icon: 'playlist-plus',
      title: t('scanner.added', {assetTag}),
      ...blockFeedback,
    };
  });
  const pickByPhoto = usePickByCamera({
    isForLoan,
    onPicked: scanner.selectAsset,
  });

  const {clearResult} = scanner;
  const removeAsset = useCallback(
    assetId => {
      onChange(ids => removeId(ids, assetId));
      clearResult();
    },
    [onChange, clearResult],
  );

  return (
    <>
      <AssetScanner
        scanner={scanner}
        hint={t(assetIds.length > 0 ? 'scanner.keepScanning' : 'scanner.hint')}
        isPaused={searchSheet.props.isOpen}>
        {children}
        <SectionCard
          title={t('scanner.itemCount', {count: assetIds.length})}
          action={{label: t('common.search'), onPress: searchSheet.openSheet}}>
          {assetIds.length > 0 ? (
            <AssetRowList
              assetIds={[...assetIds].reverse()}
              onRemove={removeAsset}
            />
          ) : (
            <TextRow text={t('scanner.emptyList')} />
          )}
        </SectionCard>
        <LinkButton label={t('scanner.usePhoto')} onPress={pickByPhoto} />
      </AssetScanner>
      <AssetPickerSheet
        {...searchSheet.props}
        value={assetIds}
        isForLoan={isForLoan}
        maxCount={maxCount}
        onChange={ids => onChange(() => ids)}
      />
    </>
  );
};

export default SelectionScanner;
