import Reports from './Reports';

export default [
  {
    name: 'Reports',
    component: Reports,
    minimumRole: 'supervisor',
    tile: {icon: 'file-chart-outline', fill: 'overdue'},
    linkPath: 'reports',
  },
];
