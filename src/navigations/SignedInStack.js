import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useCurrentUser} from '@providers/AccountContext';
import NotificationReceiver from '@screens/MainStack/Notifications/NotificationReceiver';
import {hasRole} from '@utils/roles';
import AdminPasswordGate from './AdminPasswordGate';
import BottomTabs from './BottomTabs';
import CaptureRecovery from './CaptureRecovery';
import {FEATURE_ROUTES} from './routes';
import {RouteTableContext} from './RouteTableContext';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator();
const STACK_ROUTES = FEATURE_ROUTES.filter(route => !route.tab);

// Opening another record pushes a screen, where the default would reuse the current one with its state.
const getRouteId = ({params}) => params?.id ?? params?.assetId;

const renderAdminLayout = ({children}) => (
  <AdminPasswordGate>{children}</AdminPasswordGate>
);

const AccessDenied = ({route}) => {
  const {t} = useTranslation();
  return (
    <PendingScreen
      title={t([`routes.${route.name}`, 'common.appName'])}
      error={{code: 'permission_denied'}}
    />
  );
};

/** `children` are mounted inside the navigator once it accepts actions, so they may navigate on mount. */
const SignedInStack = ({children}) => {
  const user = useCurrentUser();
  const screenOptions = useStackOptions();
  // The navigator stores its initial state in a mount effect, which overwrites a child's navigation.
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  useEffect(() => setIsNavigatorMounted(true), []);

  return (
    <RouteTableContext value={FEATURE_ROUTES}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name={ROUTES.TABS}>
          {() => (
            <>
              <BottomTabs />
              {isNavigatorMounted && <NotificationReceiver />}
              {isNavigatorMounted && <CaptureRecovery />}
              {isNavigatorMounted && children}
            </>
          )}
        </Stack.Screen>
        {STACK_ROUTES.map(
          ({
            name,
            getComponent,
            minimumRole,
            hasAdminContent,
            isSingleInstance,
          }) => (
            <Stack.Screen
              key={name}
              name={name}
              getId={isSingleInstance ? () => name : getRouteId}
              layout={
                minimumRole === 'admin' || hasAdminContent
                  ? renderAdminLayout
                  : undefined
              }
              getComponent={
                hasRole(user, minimumRole) ? getComponent : () => AccessDenied
              }
            />
          ),
        )}
      </Stack.Navigator>
    </RouteTableContext>
  );
};

export default SignedInStack;
