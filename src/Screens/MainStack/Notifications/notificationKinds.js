export const NOTIFICATION_KIND_STYLES = {
  assignment: {icon: 'clipboard-account-outline', fill: 'primary'},
  due_soon: {icon: 'clock-outline', fill: 'due'},
  overdue: {icon: 'clock-alert-outline', fill: 'overdue'},
  issue: {icon: 'alert-outline', fill: 'danger'},
  loan_due: {icon: 'swap-horizontal', fill: 'teal'},
  expiry: {icon: 'file-certificate-outline', fill: 'purple'},
  weekly_summary: {icon: 'email-outline', fill: 'primary'},
};
