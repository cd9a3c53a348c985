export const LOAN_ROUTES = {
  REQUEST_EQUIPMENT: 'RequestEquipment',
  LOAN_REQUEST_RECORD: 'LoanRequestRecord',
  LOAN_TIMELINE: 'LoanTimeline',
  EXTEND_LOAN: 'ExtendLoan',
  SETTLE_LOANS: 'SettleLoans',
  WRITE_OFF_LOAN: 'WriteOffLoan',
  RETURN_REVIEW: 'ReturnReview',
};
