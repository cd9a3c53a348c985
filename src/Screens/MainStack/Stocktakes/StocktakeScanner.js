import {useTranslation} from 'react-i18next';
import AssetPickerSheet from '@components/Assets/AssetPickerSheet';
import AssetRowList from '@components/Assets/AssetRowList';
import ActionButton from '@components/Buttons/ActionButton';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import AssetScanner from '@components/Scanner/AssetScanner';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useSheet} from '@utils/Hooks/useSheet';
import {formatCount} from '@utils/numbers';
import {joinDetails} from '@utils/text';
import {useStocktakeScanner} from './useStocktakeScanner';

const StocktakeScanner = ({stocktake, updateDraft, onReview}) => {
  const {t} = useTranslation();
  const formatPlacement = usePlacementFormatter();
  const searchSheet = useSheet();
  const scanner = useStocktakeScanner(stocktake, updateDraft);
  const {foundCount, missingAssetIds} = stocktake;
  const expectedCount = foundCount + missingAssetIds.length;
  const progressText = t('stocktake.progress', {
    foundCount: formatCount(foundCount),
    expectedCount: formatCount(expectedCount),
  });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={t('stocktake.title')}
          subtitle={joinDetails(progressText, formatPlacement(stocktake))}
          progress={expectedCount > 0 ? foundCount / expectedCount : 1}
        />
      }
      footer={
        <ActionButton label={t('stocktake.review')} onPress={onReview} />
      }>
      <AssetScanner
        scanner={scanner}
        hint={t('stocktake.scanHint')}
        isPaused={searchSheet.props.isOpen}>
        <SectionCard
          title={t('stocktake.remaining', {
            remainingCount: formatCount(missingAssetIds.length),
          })}
          action={{label: t('common.search'), onPress: searchSheet.openSheet}}>
          {missingAssetIds.length > 0 ? (
            <AssetRowList assetIds={missingAssetIds} />
          ) : (
            <TextRow text={t('stocktake.noneRemaining')} />
          )}
        </SectionCard>
      </AssetScanner>
      <AssetPickerSheet
        {...searchSheet.props}
        value=""
        onChange={scanner.selectAsset}
      />
    </ScreenLayout>
  );
};

export default StocktakeScanner;
