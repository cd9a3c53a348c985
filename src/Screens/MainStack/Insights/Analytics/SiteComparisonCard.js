import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSiteComparisonQuery} from '@api/insightsApi';
import BarList from '@components/Charts/BarList';
import ChartCard from '@components/Charts/ChartCard';
import ChoiceChips from '@components/Lists/ChoiceChips';
import ErrorState from '@components/States/ErrorState';
import Skeleton from '@components/States/Skeleton';
import {useLookup} from '@providers/LookupProvider';
import {SITE_MEASURES} from './siteMeasures';

const COLLAPSED_SITE_COUNT = 6;

const SiteComparisonCard = ({scope: {startDate, endDate}, onOpenRecords}) => {
  const {t} = useTranslation();
  const sitesById = useLookup('site').byId;
  const [measureName, setMeasureName] = useState('missed');
  const [isExpanded, setIsExpanded] = useState(false);
  const {currentData, error, isFetching, refetch} = useGetSiteComparisonQuery({
    startDate,
    endDate,
  });
  const {buildBar, listName, filters} = SITE_MEASURES[measureName];
  const getLabel = name => t(`analytics.sites.measures.${name}.label`);
  const bars = (currentData?.sites ?? [])
    .filter(site => site.id in sitesById)
    .map(site => ({
      ...buildBar(site),
      label: sitesById[site.id].name,
      onPress: () =>
        onOpenRecords(listName, getLabel(measureName), {
          ...filters,
          siteId: site.id,
        }),
    }))
    .sort((first, second) => second.value - first.value);

  const renderBars = () => {
    if (currentData) {
      return (
        <BarList
          bars={isExpanded ? bars : bars.slice(0, COLLAPSED_SITE_COUNT)}
        />
      );
    }
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton rowCount={1} />
    );
  };

  return (
    <ChartCard
      title={t('analytics.sites.title')}
      finding={t(`analytics.sites.measures.${measureName}.finding`)}
      action={
        !isExpanded &&
        bars.length > COLLAPSED_SITE_COUNT && {
          label: t('analytics.sites.showAll', {count: bars.length}),
          onPress: () => setIsExpanded(true),
        }
      }>
      <ChoiceChips
        label={t('analytics.sites.measure')}
        options={Object.keys(SITE_MEASURES).map(value => ({
          value,
          label: getLabel(value),
        }))}
        value={measureName}
        onChange={setMeasureName}
      />
      {renderBars()}
    </ChartCard>
  );
};

export default SiteComparisonCard;
