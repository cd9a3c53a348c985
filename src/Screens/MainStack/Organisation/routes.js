import {ROUTES} from '@constants/routeNames';
import OrganisationForm from './OrganisationForm';
import {ORGANISATION_ROUTES} from './routeNames';
import SiteForm from './SiteForm';
import Sites from './Sites';
import TeamForm from './TeamForm';
import Teams from './Teams';

export default [
  {
    name: ORGANISATION_ROUTES.TEAMS,
    component: Teams,
    tile: {icon: 'account-group-outline', fill: 'purple'},
  },
  {
    name: ROUTES.SITES,
    component: Sites,
    tile: {icon: 'map-marker-radius-outline', fill: 'success'},
  },
  {name: ORGANISATION_ROUTES.TEAM_FORM, component: TeamForm},
  {name: ORGANISATION_ROUTES.SITE_FORM, component: SiteForm},
  {name: ORGANISATION_ROUTES.ORGANISATION_FORM, component: OrganisationForm},
].map(route => ({...route, minimumRole: 'admin'}));
