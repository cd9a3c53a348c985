export const SHIFT_ROUTES = {
  USER_SHIFTS: 'UserShifts',
  SHIFT_FORM: 'ShiftForm',
  HR_SYNC: 'HrSync',
  HR_CONNECTION_FORM: 'HrConnectionForm',
};
