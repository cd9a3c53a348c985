export const ORGANISATION_ROUTES = {
  ORGANISATION_FORM: 'OrganisationForm',
  SITE_FORM: 'SiteForm',
  TEAMS: 'Teams',
  TEAM_FORM: 'TeamForm',
};
