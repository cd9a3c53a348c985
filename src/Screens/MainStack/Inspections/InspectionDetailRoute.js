import InspectionDetail from './InspectionDetail';

const InspectionDetailRoute = ({route}) => (
  <InspectionDetail id={route.params.id} />
);

export default InspectionDetailRoute;
