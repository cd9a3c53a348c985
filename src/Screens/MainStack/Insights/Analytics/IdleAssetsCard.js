import {useTranslation} from 'react-i18next';
import {useListIdleAssetsInfiniteQuery} from '@api/insightsApi';
import ChartCard from '@components/Charts/ChartCard';
import {useServerList} from '@utils/Hooks/useLists';
import {formatAmount} from '../formatMetrics';
import AssetRows from './AssetRows';

const PREVIEW_COUNT = 3;

const IdleAssetsCard = ({idleAssetCount, scope, onOpenRecords}) => {
  const {t} = useTranslation();
  const {items = []} = useServerList(useListIdleAssetsInfiniteQuery(scope));
  const title = t('analytics.idle.title');
  return (
    <ChartCard
      title={title}
      finding={
        idleAssetCount > 0 &&
        formatAmount('analytics.idle.finding', idleAssetCount)
      }
      notice={
        idleAssetCount === 0 && {
          icon: 'sleep',
          message: t('analytics.idle.empty'),
        }
      }
      action={{
        label: t('analytics.idle.action'),
        onPress: () => onOpenRecords('idleAssets', title),
      }}>
      <AssetRows
        rows={items
          .slice(0, PREVIEW_COUNT)
          .map(({id, category}) => ({assetId: id, note: category}))}
      />
    </ChartCard>
  );
};

export default IdleAssetsCard;
