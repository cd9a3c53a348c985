import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {formatDateTime} from '@utils/dates';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {joinDetails} from '@utils/text';
import MissingAssetsCard from './MissingAssetsCard';
import ResultTiles from './ResultTiles';
import UnexpectedAssetsCard from './UnexpectedAssetsCard';

/** The screen of a stored `stocktake`, or of a draft with its result so far, which has no `submittedAt`. */
const StocktakeResult = ({stocktake, footer}) => {
  const {t} = useTranslation();
  const formatPlacement = usePlacementFormatter();
  const timeZone = useSiteTimeZone(stocktake.siteId);
  const {startedAt, submittedAt, onLoanCount} = stocktake;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading={submittedAt ? 'back' : 'close'}
          title={t('stocktake.title')}
          subtitle={joinDetails(
            formatPlacement(stocktake),
            formatDateTime(submittedAt ?? startedAt, timeZone),
          )}
        />
      }
      footer={footer}>
      <ScrollContent>
        <ResultTiles stocktake={stocktake} />
        {stocktake.missingAssetIds.length > 0 ? (
          <MissingAssetsCard stocktake={stocktake} />
        ) : (
          <Banner icon="playlist-check" message={t('stocktake.allFound')} />
        )}
        {stocktake.unexpectedAssetIds.length > 0 && (
          <UnexpectedAssetsCard stocktake={stocktake} />
        )}
        {onLoanCount > 0 && (
          <AppText variant="secondary">
            {t('stocktake.onLoan', {count: onLoanCount})}
          </AppText>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default StocktakeResult;
