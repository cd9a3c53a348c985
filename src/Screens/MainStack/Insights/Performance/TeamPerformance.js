import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useState} from 'react';
import SplitView from '@components/Layout/SplitView';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {getPresetPeriod} from '@utils/periods';
import {INSIGHT_ROUTES} from '../routeNames';
import PerformanceDetail from './PerformanceDetail';
import PerformanceList from './PerformanceList';
import {TOTAL_ID} from './usePerformance';

/** Holds `[scope, setScope]`, which both panes share. */
const ScopeContext = createContext(null);

const ListPane = ({selectedId, onSelect}) => {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [scope, setScope] = useContext(ScopeContext);
  // The detail route is outside `ScopeContext`, so it takes `scope` as a parameter.
  const openDetail = id =>
    navigation.navigate(INSIGHT_ROUTES.PERFORMANCE_DETAIL, {id, scope});
  return (
    <PerformanceList
      scope={scope}
      onScopeChange={setScope}
      selectedId={selectedId}
      onSelect={isTablet ? onSelect : openDetail}
    />
  );
};

const DetailPane = ({id}) => {
  const [scope] = useContext(ScopeContext);
  return <PerformanceDetail id={id} scope={scope} />;
};

const TeamPerformance = () => {
  const scopeState = useState(() => getPresetPeriod('last30Days'));
  return (
    <ScopeContext value={scopeState}>
      <SplitView
        ListPane={ListPane}
        DetailPane={DetailPane}
        detailRoute={INSIGHT_ROUTES.PERFORMANCE_DETAIL}
        defaultId={TOTAL_ID}
      />
    </ScopeContext>
  );
};

export default TeamPerformance;
