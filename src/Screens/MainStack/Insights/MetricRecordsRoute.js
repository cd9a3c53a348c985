import MetricRecords from './MetricRecords';

const MetricRecordsRoute = ({route}) => (
  <MetricRecords key={route.params.entity} {...route.params} />
);

export default MetricRecordsRoute;
