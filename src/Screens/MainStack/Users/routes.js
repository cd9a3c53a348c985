import {ROUTES} from '@constants/routeNames';
import BorrowerForm from './BorrowerForm';
import DeactivateUser from './DeactivateUser';
import UserDirectory from './UserDirectory';
import UserDetail from './UserDetail';
import UserForm from './UserForm';
import {USER_ROUTES} from './routeNames';
import TemporaryPasswordForm from './TemporaryPasswordForm';

const UserDetailRoute = ({route}) => <UserDetail id={route.params.id} />;

const SUPERVISOR_ROUTES = [
  {
    name: ROUTES.USER_DIRECTORY,
    component: UserDirectory,
    tile: {icon: 'account-multiple-outline', fill: 'primary'},
  },
  {name: ROUTES.USER_DETAIL, component: UserDetailRoute},
  {name: USER_ROUTES.BORROWER_FORM, component: BorrowerForm},
];

const ADMIN_ROUTES = [
  {name: USER_ROUTES.USER_FORM, component: UserForm},
  {
    name: USER_ROUTES.TEMPORARY_PASSWORD_FORM,
    component: TemporaryPasswordForm,
  },
  {name: USER_ROUTES.DEACTIVATE_USER, component: DeactivateUser},
];

export default [
  ...SUPERVISOR_ROUTES.map(route => ({...route, minimumRole: 'supervisor'})),
  ...ADMIN_ROUTES.map(route => ({...route, minimumRole: 'admin'})),
];
