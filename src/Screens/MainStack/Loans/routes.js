import {ROUTES} from '@constants/routeNames';
import {LOAN_ROUTES} from './routeNames';

export default [
  {
    name: ROUTES.LOANS,
    getComponent: () => require('./Loans').default,
    tab: {icon: 'swap-horizontal'},
  },
  {
    name: ROUTES.LOAN_RECORD,
    getComponent: () => require('./LoanRecordRoute').default,
    entity: 'loan',
    linkPath: 'loans/:id',
  },
  {
    name: LOAN_ROUTES.LOAN_REQUEST_RECORD,
    getComponent: () => require('./LoanRequestRecordRoute').default,
    entity: 'loanRequest',
    linkPath: 'loan-requests/:id',
  },
  {
    name: ROUTES.LEND_EQUIPMENT,
    getComponent: () => require('./Lend/LendEquipment').default,
  },
  {
    name: ROUTES.RETURN_EQUIPMENT,
    getComponent: () => require('./Return/ReturnEquipment').default,
  },
  {
    name: LOAN_ROUTES.REQUEST_EQUIPMENT,
    getComponent: () => require('./Requests/RequestEquipment').default,
  },
  {
    name: LOAN_ROUTES.LOAN_TIMELINE,
    getComponent: () => require('./Timeline/LoanTimeline').default,
  },
  {
    name: LOAN_ROUTES.EXTEND_LOAN,
    getComponent: () => require('./Record/ExtendLoan').default,
    minimumRole: 'supervisor',
  },
  {
    name: LOAN_ROUTES.SETTLE_LOANS,
    getComponent: () => require('./Record/SettleLoans').default,
    minimumRole: 'supervisor',
  },
  {
    name: LOAN_ROUTES.WRITE_OFF_LOAN,
    getComponent: () => require('./Record/WriteOffLoan').default,
    minimumRole: 'supervisor',
  },
  {
    name: LOAN_ROUTES.RETURN_REVIEW,
    getComponent: () => require('./ReturnReview').default,
    minimumRole: 'supervisor',
  },
];
