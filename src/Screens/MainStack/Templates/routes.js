import {ROUTES} from '@constants/routeNames';
import {TEMPLATE_ROUTES} from './routeNames';
import TemplateDetail from './TemplateDetail';
import TemplateEditor from './TemplateEditor';
import Templates from './Templates';

const TemplateDetailRoute = ({route}) => (
  <TemplateDetail id={route.params.id} />
);

export default [
  {
    name: ROUTES.TEMPLATES,
    component: Templates,
    minimumRole: 'admin',
    tile: {icon: 'format-list-checks', fill: 'teal'},
  },
  {
    name: TEMPLATE_ROUTES.DETAIL,
    component: TemplateDetailRoute,
    minimumRole: 'admin',
    entity: 'template',
    linkPath: 'templates/:id',
  },
  {
    name: TEMPLATE_ROUTES.EDITOR,
    component: TemplateEditor,
    minimumRole: 'admin',
  },
];
