import {useTranslation} from 'react-i18next';
import {useListStocktakesInfiniteQuery} from '@api/stocktakesApi';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useSyncStatus} from '@providers/AccountContext';
import {listUnsentEntries} from '@sync/outboxStore';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {STOCKTAKE_ROUTES} from './routeNames';
import ScopeSheet from './ScopeSheet';
import StocktakeDraftsCard from './StocktakeDraftsCard';
import StocktakeListItem from './StocktakeListItem';

const listUnsentStocktakes = async database =>
  (await listUnsentEntries(database))
    .filter(({kind}) => kind === 'stocktake')
    .map(({id, body}) => ({...body, id, isUnsent: true}))
    .reverse();

const useStocktakeList = () => {
  const list = useServerList(useListStocktakesInfiniteQuery({}));
  const unsentItems = (useLocalQuery(listUnsentStocktakes) ?? []).filter(
    ({id}) => !list.items?.some(item => item.id === id),
  );
  return unsentItems.length > 0
    ? {...list, items: [...unsentItems, ...(list.items ?? [])]}
    : list;
};

const Stocktakes = ({navigation}) => {
  const {t} = useTranslation();
  const list = useStocktakeList();
  const scopeSheet = useSheet();
  const hasSynced = useSyncStatus(status => status.lastSyncedAt !== null);

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('routes.Stocktakes')} />}
      footer={
        <ActionButton
          icon="barcode-scan"
          label={t('stocktake.start')}
          disabledReason={!hasSynced && t('stocktake.notSynced')}
          onPress={scopeSheet.openSheet}
        />
      }>
      <PagedList
        list={list}
        header={<StocktakeDraftsCard />}
        renderItem={stocktake => <StocktakeListItem stocktake={stocktake} />}
        emptyState={
          <EmptyState
            icon="barcode-scan"
            title={t('stocktake.emptyTitle')}
            message={t('stocktake.emptyMessage')}
          />
        }
      />
      <ScopeSheet
        {...scopeSheet.props}
        onSelect={scope =>
          navigation.navigate(STOCKTAKE_ROUTES.RUN_STOCKTAKE, scope)
        }
      />
    </ScreenLayout>
  );
};

export default Stocktakes;
