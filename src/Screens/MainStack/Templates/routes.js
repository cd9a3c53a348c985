import {ROUTES} from '@constants/routeNames';
import {TEMPLATE_ROUTES} from './routeNames';

export default [
  {
    name: ROUTES.TEMPLATES,
    getComponent: () => require('./Templates').default,
    minimumRole: 'admin',
    tile: {group: 'management', icon: 'format-list-checks', fill: 'teal'},
  },
  {
    name: TEMPLATE_ROUTES.DETAIL,
    getComponent: () => require('./TemplateDetailRoute').default,
    minimumRole: 'admin',
    entity: 'template',
    linkPath: 'templates/:id',
  },
  {
    name: TEMPLATE_ROUTES.EDITOR,
    getComponent: () => require('./TemplateEditor').default,
    minimumRole: 'admin',
  },
];
