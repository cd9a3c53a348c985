import {useTranslation} from 'react-i18next';
import BarList from '@components/Charts/BarList';
import ChartCard from '@components/Charts/ChartCard';
import {formatCount} from '@utils/numbers';
import {formatAmount} from '../formatMetrics';

const FailedItemsCard = ({items, onOpenRecords}) => {
  const {t} = useTranslation();
  return (
    <ChartCard
      title={t('analytics.failedItems.title')}
      finding={
        items.length > 0 &&
        formatAmount('analytics.failedItems.finding', items[0].count)
      }
      notice={
        items.length === 0 && {
          icon: 'check-circle-outline',
          message: t('analytics.failedItems.empty'),
        }
      }>
      <BarList
        bars={items.map(({itemLabel, count}) => ({
          label: itemLabel,
          value: count,
          valueText: formatCount(count),
          onPress: () =>
            onOpenRecords('inspections', itemLabel, {
              failedItemLabel: itemLabel,
            }),
        }))}
      />
    </ChartCard>
  );
};

export default FailedItemsCard;
