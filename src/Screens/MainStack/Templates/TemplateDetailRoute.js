import TemplateDetail from './TemplateDetail';

const TemplateDetailRoute = ({route}) => (
  <TemplateDetail id={route.params.id} />
);

export default TemplateDetailRoute;
