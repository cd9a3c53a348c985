import PerformanceDetail from './Performance/PerformanceDetail';

const PerformanceDetailRoute = ({route}) => (
  <PerformanceDetail {...route.params} />
);

export default PerformanceDetailRoute;
