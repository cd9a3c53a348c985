export const LOAN_ROUTES = {
  REQUEST_EQUIPMENT: 'RequestEquipment',
  LOAN_REQUEST_RECORD: 'LoanRequestRecord',
  EXTEND_LOAN: 'ExtendLoan',
  SETTLE_LOANS: 'SettleLoans',
};
