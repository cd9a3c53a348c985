import MetricRecords from './MetricRecords';

const MetricRecordsRoute = ({route}) => (
  <MetricRecords key={route.params.listName} {...route.params} />
);

export default MetricRecordsRoute;
