import {useTranslation} from 'react-i18next';
import {useGetAssetLifecycleQuery} from '@api/insightsApi';
import ChartCard from '@components/Charts/ChartCard';
import ChartRow from '@components/Charts/ChartRow';
import ChartSkeleton from '@components/Charts/ChartSkeleton';
import {describeCondition} from '@components/Condition/conditionScores';
import ConditionChartCard from './ConditionChartCard';
import UsageChartCard from './UsageChartCard';

/** Without the server's metrics it shows the latest score, which the device holds. */
const LifecycleCharts = ({asset, timeZone}) => {
  const {t} = useTranslation();
  const {currentData: lifecycle, error} = useGetAssetLifecycleQuery(asset.id);
  if (lifecycle) {
    return (
      <ChartRow>
        <ConditionChartCard
          conditions={lifecycle.conditions}
          timeZone={timeZone}
        />
        <UsageChartCard asset={asset} usageWeeks={lifecycle.usageWeeks} />
      </ChartRow>
    );
  }

  const notice = error && {
    icon: 'chart-line',
    message: t(
      error.code === 'network_error'
        ? 'lifecycle.offline'
        : 'lifecycle.notLoaded',
    ),
  };
  return (
    <ChartRow>
      <ChartCard
        title={t('lifecycle.condition')}
        finding={
          asset.conditionScore
            ? describeCondition(asset.conditionScore)
            : t('lifecycle.notAssessed')
        }
        notice={notice}>
        <ChartSkeleton />
      </ChartCard>
      {!error && (
        <ChartCard
          title={t('lifecycle.usage')}
          finding={t('lifecycle.usageFinding')}>
          <ChartSkeleton />
        </ChartCard>
      )}
    </ChartRow>
  );
};

export default LifecycleCharts;
