import LoanRecord from './Record/LoanRecord';

const LoanRecordRoute = ({route}) => <LoanRecord id={route.params.id} />;

export default LoanRecordRoute;
