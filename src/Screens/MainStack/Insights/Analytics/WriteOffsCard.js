import {useTranslation} from 'react-i18next';
import BarList from '@components/Charts/BarList';
import ChartCard from '@components/Charts/ChartCard';
import {formatAmount} from '../formatMetrics';

const WriteOffsCard = ({writeOffs, onOpenRecords}) => {
  const {t} = useTranslation();
  const totalCount = writeOffs.reduce((sum, {count}) => sum + count, 0);
  return (
    <ChartCard
      title={t('writeOff.analyticsTitle')}
      finding={t('writeOff.analyticsFinding', {count: totalCount})}>
      <BarList
        bars={writeOffs.map(({outcome, count}) => ({
          label: t(`loans.badges.${outcome}`),
          value: count,
          valueText: formatAmount('metrics.loans', count),
          onPress: () =>
            onOpenRecords('writeOffs', t(`loans.badges.${outcome}`), {outcome}),
        }))}
      />
    </ChartCard>
  );
};

export default WriteOffsCard;
