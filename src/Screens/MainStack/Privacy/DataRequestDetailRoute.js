import DataRequestDetail from './DataRequestDetail';

const DataRequestDetailRoute = ({route}) => (
  <DataRequestDetail id={route.params.id} />
);

export default DataRequestDetailRoute;
