import LoanRequestRecord from './Requests/LoanRequestRecord';

const LoanRequestRecordRoute = ({route}) => (
  <LoanRequestRecord id={route.params.id} />
);

export default LoanRequestRecordRoute;
