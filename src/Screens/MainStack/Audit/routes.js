import AuditTrail from './AuditTrail';

export default [
  {
    name: 'AuditTrail',
    component: AuditTrail,
    minimumRole: 'supervisor',
    hasAdminContent: true,
    tile: {icon: 'history', fill: 'purple'},
    linkPath: 'audit',
    // The nightly verification notifies Admins about the organisation.
    entity: 'organisation',
  },
];
