import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import RecordCard from '@components/Cards/RecordCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSyncState} from '@utils/Hooks/useSyncState';
import UnsentItemCard from './UnsentItemCard';
import {useUnsentItems} from './useUnsentItems';

// The offline and stale states have no card, because `ConnectionBanner` describes them.
const STATE_FILLS = {
  synced: 'success',
  refused: 'danger',
  sending: 'primary',
  downloading: 'primary',
};

const Sync = () => {
  const {t} = useTranslation();
  const {synchroniseNow} = useSyncEngine();
  const {name, icon, lastSync} = useSyncState();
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
        header={
          name in STATE_FILLS ? (
            <RecordCard
              leading={
                <IconCircle icon={icon} fill={STATE_FILLS[name]} size={48} />
              }
              title={t(`sync.titles.${name}`)}
              subtitle={lastSync}
            />
          ) : null
        }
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
