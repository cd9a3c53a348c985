import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGetAnalyticsQuery} from '@api/insightsApi';
import PeriodField from '@components/Forms/PeriodField';
import SiteFilterField from '@components/Forms/SiteFilterField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import ErrorState from '@components/States/ErrorState';
import Skeleton from '@components/States/Skeleton';
import {useFontScale} from '@components/Text/useFontScale';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {getPresetPeriod} from '@utils/periods';
import {useScopeText} from '../useScopeText';
import AnalyticsCards from './AnalyticsCards';

const MIN_FILTER_WIDTH = 160;

const Analytics = () => {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(() => getPresetPeriod('last90Days'));
  const [siteId, setSiteId] = useState(null);
  const site = useLookup('site').byId[siteId];
  const scope = {...period, siteId};
  const scopeText = useScopeText(scope);
  const {currentData, error, isFetching, refetch} = useGetAnalyticsQuery(scope);
  const filterStyle = [
    styles.filter,
    {flexBasis: MIN_FILTER_WIDTH * useFontScale()},
  ];

  const renderContent = () => {
    if (currentData) {
      return <AnalyticsCards analytics={currentData} scope={scope} />;
    }
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('routes.Analytics')} subtitle={scopeText} />
      }>
      <ScrollContent isWide onRefresh={refetch}>
        <View style={styles.filters}>
          <PeriodField
            value={period}
            timeZone={site?.timeZone}
            style={filterStyle}
            onChange={setPeriod}
          />
          <View style={filterStyle}>
            <SiteFilterField value={siteId} onChange={setSiteId} />
          </View>
        </View>
        {renderContent()}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Analytics;

const styles = StyleSheet.create({
  filters: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  filter: {flexGrow: 1, flexShrink: 1},
});
