import {useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '@constants/routeNames';
import ResetPassword from '@screens/auth/ResetPassword';
import Roster from '@screens/auth/SharedMode/Roster';
import {ROSTER_ROUTES} from '@screens/auth/SharedMode/routeNames';
import UnlockUser from '@screens/auth/SharedMode/UnlockUser';
import SignIn from '@screens/auth/SignIn';
import {useIdleTimeout} from '@session/useIdleTimeout';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator();

/** The screens of a locked shared device. When idle it starts again, so a typed password is not left for the next user. */
const RosterStack = () => {
  const navigation = useNavigation();
  const screenOptions = useStackOptions();
  useIdleTimeout(true, () =>
    navigation.reset({routes: [{name: ROSTER_ROUTES.ROSTER}]}),
  );

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen
        name={ROSTER_ROUTES.ROSTER}
        component={Roster}
        options={{animation: 'none'}}
      />
      <Stack.Screen name={ROSTER_ROUTES.UNLOCK_USER} component={UnlockUser} />
      <Stack.Screen name={ROUTES.SIGN_IN} component={SignIn} />
      <Stack.Screen name={ROUTES.RESET_PASSWORD} component={ResetPassword} />
    </Stack.Navigator>
  );
};

export default RosterStack;
