import {ROUTES} from '@constants/routeNames';

/** Returns `{name, params}` of the route that resumes the inspection, issue, loan or return draft with `draftKey`. */
export const getDraftRoute = draftKey => {
  const [kind, id, templateId] = draftKey.split(':');
  const routesByKind = {
    inspection: {
      name: ROUTES.RUN_INSPECTION,
      params: {assetId: id, templateId},
    },
    issue: {name: ROUTES.REPORT_ISSUE, params: {draftKey}},
    loan: {name: ROUTES.LEND_EQUIPMENT, params: {draftKey}},
    loanReturn: {name: ROUTES.RETURN_EQUIPMENT, params: {id}},
  };
  return routesByKind[kind];
};
