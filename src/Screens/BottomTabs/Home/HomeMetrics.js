import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MetricTile from '@components/Cards/MetricTile';
import {ROUTES} from '@constants/routeNames';
import {GAP} from '@constants/sizing';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {countOpenIssues} from '@sync/queries/issues';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const HomeMetrics = ({assignmentCounts}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const isTablet = useIsTablet();
  const issueCount = useLocalQuery(countOpenIssues);

  const buildPeriodProps = period => ({
    value: assignmentCounts[period],
    label: t(`home.metrics.${period}`),
    onPress: () => openRoute(ROUTES.ASSIGNMENTS, {tab: period}),
  });

  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <MetricTile
        icon="clock-alert-outline"
        fill="overdue"
        {...buildPeriodProps('overdue')}
      />
      <MetricTile
        icon="clipboard-check-outline"
        fill="primary"
        {...buildPeriodProps('today')}
      />
      {isTablet && (
        <MetricTile
          icon="calendar-outline"
          fill="teal"
          {...buildPeriodProps('upcoming')}
        />
      )}
      <MetricTile
        icon="alert-outline"
        fill="danger"
        value={issueCount}
        label={t('home.metrics.issues')}
        onPress={() => openRoute(ROUTES.ISSUES)}
      />
    </View>
  );
};

export default HomeMetrics;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  tabletRow: {gap: GAP},
});
