export const LOAN_ROUTES = {
  RETURN_EQUIPMENT: 'ReturnEquipment',
  REQUEST_EQUIPMENT: 'RequestEquipment',
  LOAN_REQUEST_RECORD: 'LoanRequestRecord',
  EXTEND_LOAN: 'ExtendLoan',
  SETTLE_LOANS: 'SettleLoans',
};
