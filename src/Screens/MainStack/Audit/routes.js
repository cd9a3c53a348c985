export default [
  {
    name: 'AuditTrail',
    getComponent: () => require('./AuditTrail').default,
    minimumRole: 'supervisor',
    hasAdminContent: true,
    tile: {group: 'system', icon: 'history', fill: 'purple'},
    linkPath: 'audit',
    // The nightly verification notifies Admins about the organisation.
    entity: 'organisation',
  },
];
