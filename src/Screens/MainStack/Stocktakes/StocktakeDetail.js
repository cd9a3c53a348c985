import {useTranslation} from 'react-i18next';
import {useGetStocktakeQuery} from '@api/stocktakesApi';
import ActionButton from '@components/Buttons/ActionButton';
import PendingScreen from '@components/States/PendingScreen';
import {useHasRole} from '@providers/AccountContext';
import {getLocalMoment} from '@utils/dates';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import StocktakeResult from './StocktakeResult';

const StocktakeDetail = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {currentData: stocktake, error, refetch} = useGetStocktakeQuery(id);
  const timeZone = useSiteTimeZone(stocktake?.siteId);
  const isSupervisor = useHasRole('supervisor');
  const {exportFile, isExporting} = useFileExport();

  if (!stocktake) {
    return (
      <PendingScreen
        title={t('stocktake.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const exportStocktake = () => {
    const submittedAt = getLocalMoment(stocktake.submittedAt, timeZone);
    exportFile({
      url: `/stocktakes/${id}.csv`,
      fileName: `kitproof-stocktake-${submittedAt.format('YYYY-MM-DD-HHmm')}.csv`,
    });
  };

  return (
    <StocktakeResult
      stocktake={stocktake}
      footer={
        isSupervisor && (
          <ActionButton
            variant="secondary"
            icon="export-variant"
            label={t('stocktake.export')}
            isLoading={isExporting}
            onPress={exportStocktake}
          />
        )
      }
    />
  );
};

export default StocktakeDetail;
