import {ROUTES} from '@constants/routeNames';
import DeactivatePerson from './DeactivatePerson';
import People from './People';
import PersonDetail from './PersonDetail';
import PersonForm from './PersonForm';
import {PEOPLE_ROUTES} from './routeNames';
import TemporaryPasswordForm from './TemporaryPasswordForm';

const PersonDetailRoute = ({route}) => <PersonDetail id={route.params.id} />;

export default [
  {
    name: ROUTES.PEOPLE,
    component: People,
    tile: {icon: 'account-multiple-outline', fill: 'primary'},
  },
  {name: PEOPLE_ROUTES.PERSON_DETAIL, component: PersonDetailRoute},
  {name: PEOPLE_ROUTES.PERSON_FORM, component: PersonForm},
  {
    name: PEOPLE_ROUTES.TEMPORARY_PASSWORD_FORM,
    component: TemporaryPasswordForm,
  },
  {name: PEOPLE_ROUTES.DEACTIVATE_PERSON, component: DeactivatePerson},
].map(route => ({...route, minimumRole: 'admin'}));
