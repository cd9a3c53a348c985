/** The `IconCircle` props for each kind of allocation. */
export const ALLOCATION_STYLES = {
  loan: {fill: 'primary', icon: 'swap-horizontal'},
  overdue: {fill: 'overdue', icon: 'clock-alert-outline'},
  booking: {fill: 'purple', icon: 'calendar-check-outline'},
};
