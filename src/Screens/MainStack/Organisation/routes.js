import {ROUTES} from '@constants/routeNames';
import {ORGANISATION_ROUTES} from './routeNames';

export default [
  {
    name: ORGANISATION_ROUTES.TEAMS,
    getComponent: () => require('./Teams').default,
    tile: {group: 'management', icon: 'account-group-outline', fill: 'purple'},
  },
  {
    name: ROUTES.SITES,
    getComponent: () => require('./Sites').default,
    tile: {
      group: 'management',
      icon: 'map-marker-radius-outline',
      fill: 'success',
    },
  },
  {
    name: ORGANISATION_ROUTES.TEAM_FORM,
    getComponent: () => require('./TeamForm').default,
  },
  {
    name: ORGANISATION_ROUTES.SITE_FORM,
    getComponent: () => require('./SiteForm').default,
  },
  {
    name: ORGANISATION_ROUTES.ORGANISATION_FORM,
    getComponent: () => require('./OrganisationForm').default,
  },
].map(route => ({...route, minimumRole: 'admin'}));
