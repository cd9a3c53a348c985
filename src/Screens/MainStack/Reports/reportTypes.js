/** In the order of the list. A type has a period and a site unless it says otherwise. */
export const REPORT_TYPES = {
  inspections: {icon: 'clipboard-check-outline', fill: 'success'},
  loans: {icon: 'swap-horizontal', fill: 'primary'},
  issues: {icon: 'alert-outline', fill: 'danger'},
  assets: {icon: 'toolbox-outline', fill: 'neutral', hasPeriod: false},
  assignments: {icon: 'clipboard-account-outline', fill: 'overdue'},
  answers: {icon: 'format-list-checks', fill: 'success'},
  certificates: {icon: 'file-certificate-outline', fill: 'teal'},
  qualifications: {
    icon: 'card-account-details-outline',
    fill: 'overdue',
    hasSite: false,
  },
  audit: {icon: 'history', fill: 'purple'},
};
