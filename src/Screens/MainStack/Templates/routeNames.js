export const TEMPLATE_ROUTES = {
  DETAIL: 'TemplateDetail',
  EDITOR: 'TemplateEditor',
};
