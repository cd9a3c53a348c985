import assetsRoutes from '@screens/MainStack/Assets/routes';
import assignmentsRoutes from '@screens/MainStack/Assignments/routes';
import auditRoutes from '@screens/MainStack/Audit/routes';
import backupsRoutes from '@screens/MainStack/Backups/routes';
import categoriesRoutes from '@screens/MainStack/Categories/routes';
import certificatesRoutes from '@screens/MainStack/Certificates/routes';
import expiriesRoutes from '@screens/MainStack/Expiries/routes';
import identifyRoutes from '@screens/MainStack/Identify/routes';
import importsRoutes from '@screens/MainStack/Imports/routes';
import insightsRoutes from '@screens/MainStack/Insights/routes';
import inspectionsRoutes from '@screens/MainStack/Inspections/routes';
import issuesRoutes from '@screens/MainStack/Issues/routes';
import labelsRoutes from '@screens/MainStack/Labels/routes';
import loansRoutes from '@screens/MainStack/Loans/routes';
import notificationsRoutes from '@screens/MainStack/Notifications/routes';
import organisationRoutes from '@screens/MainStack/Organisation/routes';
import userRoutes from '@screens/MainStack/Users/routes';
import privacyRoutes from '@screens/MainStack/Privacy/routes';
import qualificationsRoutes from '@screens/MainStack/Qualifications/routes';
import reportsRoutes from '@screens/MainStack/Reports/routes';
import roundsRoutes from '@screens/MainStack/Rounds/routes';
import settingsRoutes from '@screens/MainStack/Settings/routes';
import shiftsRoutes from '@screens/MainStack/Shifts/routes';
import stocktakesRoutes from '@screens/MainStack/Stocktakes/routes';
import syncRoutes from '@screens/MainStack/Sync/routes';
import templatesRoutes from '@screens/MainStack/Templates/routes';
import transfersRoutes from '@screens/MainStack/Transfers/routes';
import {ROUTES} from '@constants/routeNames';

/**
 * @typedef {object} Route
 * @property {string} name `routes.<name>` translates the label of its tab or tile
 * @property {() => Function} getComponent calls `require`, so that the screen's modules load when it first opens
 * @property {'supervisor' | 'admin'} [minimumRole] a lower role sees the access denied state
 * @property {boolean} [hasAdminContent] the screen shows an Admin more than a Supervisor, so a shared device
 *   asks for their password, as it does for an Admin's route
 * @property {{icon: string}} [tab] makes the route a bottom tab
 * @property {{group: 'dailyWork' | 'management' | 'equipment' | 'system', icon: string, fill: string}} [tile]
 *   lists the route in More, with the text `tileHints.<name>`
 * @property {string} [linkPath] opens the route from `kitproof://<linkPath>`; it may end with `/:id`
 * @property {boolean} [isSingleInstance] opening the route again moves its screen to the top with the new
 *   parameters, so that two screens never edit one draft
 * @property {string} [entity] the entity whose record the route shows, given `{id}`
 */

/**
 * Every signed-in route. Tabs and tiles appear in this order.
 * @type {Route[]}
 */
export const FEATURE_ROUTES = [
  {
    name: ROUTES.HOME,
    getComponent: () => require('@screens/BottomTabs/Home/Home').default,
    tab: {icon: 'home-outline'},
  },
  ...assetsRoutes,
  ...assignmentsRoutes,
  ...loansRoutes,
  ...inspectionsRoutes,
  ...identifyRoutes,
  ...issuesRoutes,
  ...transfersRoutes,
  ...stocktakesRoutes,
  ...labelsRoutes,
  ...roundsRoutes,
  ...certificatesRoutes,
  ...expiriesRoutes,
  ...qualificationsRoutes,
  ...shiftsRoutes,
  ...insightsRoutes,
  ...reportsRoutes,
  ...categoriesRoutes,
  ...templatesRoutes,
  ...userRoutes,
  ...organisationRoutes,
  ...auditRoutes,
  ...privacyRoutes,
  ...backupsRoutes,
  ...importsRoutes,
  ...notificationsRoutes,
  ...syncRoutes,
  ...settingsRoutes,
  {
    name: ROUTES.MORE,
    getComponent: () => require('@screens/BottomTabs/More/More').default,
    tab: {icon: 'menu'},
  },
];
