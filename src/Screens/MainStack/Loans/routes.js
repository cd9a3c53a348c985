import {ROUTES} from '@constants/routeNames';
import LendEquipment from './Lend/LendEquipment';
import Loans from './Loans';
import ExtendLoan from './Record/ExtendLoan';
import LoanRecord from './Record/LoanRecord';
import SettleLoans from './Record/SettleLoans';
import WriteOffLoan from './Record/WriteOffLoan';
import LoanRequestRecord from './Requests/LoanRequestRecord';
import RequestEquipment from './Requests/RequestEquipment';
import ReturnEquipment from './Return/ReturnEquipment';
import ReturnReview from './ReturnReview';
import {LOAN_ROUTES} from './routeNames';
import LoanTimeline from './Timeline/LoanTimeline';

const LoanRecordRoute = ({route}) => <LoanRecord id={route.params.id} />;

const LoanRequestRecordRoute = ({route}) => (
  <LoanRequestRecord id={route.params.id} />
);

export default [
  {name: ROUTES.LOANS, component: Loans, tab: {icon: 'swap-horizontal'}},
  {
    name: ROUTES.LOAN_RECORD,
    component: LoanRecordRoute,
    entity: 'loan',
    linkPath: 'loans/:id',
  },
  {
    name: LOAN_ROUTES.LOAN_REQUEST_RECORD,
    component: LoanRequestRecordRoute,
    entity: 'loanRequest',
    linkPath: 'loan-requests/:id',
  },
  {name: ROUTES.LEND_EQUIPMENT, component: LendEquipment},
  {name: ROUTES.RETURN_EQUIPMENT, component: ReturnEquipment},
  {name: LOAN_ROUTES.REQUEST_EQUIPMENT, component: RequestEquipment},
  {name: LOAN_ROUTES.LOAN_TIMELINE, component: LoanTimeline},
  {
    name: LOAN_ROUTES.EXTEND_LOAN,
    component: ExtendLoan,
    minimumRole: 'supervisor',
  },
  {
    name: LOAN_ROUTES.SETTLE_LOANS,
    component: SettleLoans,
    minimumRole: 'supervisor',
  },
  {
    name: LOAN_ROUTES.WRITE_OFF_LOAN,
    component: WriteOffLoan,
    minimumRole: 'supervisor',
  },
  {
    name: LOAN_ROUTES.RETURN_REVIEW,
    component: ReturnReview,
    minimumRole: 'supervisor',
  },
];
