import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '@constants/routeNames';
import CreateOrganisation from '@screens/auth/CreateOrganisation';
import SignIn from '@screens/auth/SignIn';

const Stack = createNativeStackNavigator();

const SignedOutStack = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name={ROUTES.SIGN_IN} component={SignIn} />
    <Stack.Screen
      name={ROUTES.CREATE_ORGANISATION}
      component={CreateOrganisation}
    />
  </Stack.Navigator>
);

export default SignedOutStack;
