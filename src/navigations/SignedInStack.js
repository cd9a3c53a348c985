import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useCurrentUser} from '@providers/AccountContext';
import NotificationReceiver from '@screens/MainStack/Notifications/NotificationReceiver';
import {hasRole} from '@utils/roles';
import BottomTabs from './BottomTabs';
import {FEATURE_ROUTES} from './routes';
import {RouteTableContext} from './RouteTableContext';

const Stack = createNativeStackNavigator();
const STACK_ROUTES = FEATURE_ROUTES.filter(route => !route.tab);

// Opening another record pushes a screen, where the default would reuse the current one with its state.
const getRouteId = ({params}) => params?.id ?? params?.assetId;

const AccessDenied = ({route}) => {
  const {t} = useTranslation();
  return (
    <PendingScreen
      title={t([`routes.${route.name}`, 'common.appName'])}
      error={{code: 'permission_denied'}}
    />
  );
};

/** `children` are mounted inside the navigator for as long as the user is signed in. */
const SignedInStack = ({children}) => {
  const user = useCurrentUser();
  return (
    <RouteTableContext value={FEATURE_ROUTES}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.TABS}>
          {() => (
            <>
              <BottomTabs />
              <NotificationReceiver />
              {children}
            </>
          )}
        </Stack.Screen>
        {STACK_ROUTES.map(({name, component, minimumRole}) => (
          <Stack.Screen
            key={name}
            name={name}
            getId={getRouteId}
            component={hasRole(user, minimumRole) ? component : AccessDenied}
          />
        ))}
      </Stack.Navigator>
    </RouteTableContext>
  );
};

export default SignedInStack;
