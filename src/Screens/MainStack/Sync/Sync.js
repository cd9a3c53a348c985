import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import SyncSummary from './SyncSummary';
import UnsentItemCard from './UnsentItemCard';
import {useUnsentItems} from './useUnsentItems';

const Sync = () => {
  const {t} = useTranslation();
  const {synchroniseNow} = useSyncEngine();
  const items = useUnsentItems();
  const [runSync, isSyncing] = useAsyncAction(async () => {
    const error = await synchroniseNow();
    if (error) {
      throw error;
    }
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('routes.Sync')} />}
      footer={
        <ActionButton
          icon="sync"
          label={t('sync.now')}
          isLoading={isSyncing}
          onPress={runSync}
        />
      }>
      <PagedList
        list={{items, refreshItems: synchroniseNow}}
        header={<SyncSummary />}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('sync.empty')}
            message={t('sync.emptyHint')}
          />
        }
        renderItem={item => <UnsentItemCard item={item} />}
      />
    </ScreenLayout>
  );
};

export default Sync;
