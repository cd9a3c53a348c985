import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '@constants/routeNames';
import CreateOrganisation from '@screens/auth/CreateOrganisation';
import ResetPassword, {RESET_PASSWORD_ROUTE} from '@screens/auth/ResetPassword';
import SignIn from '@screens/auth/SignIn';
import {parseSignInLink} from './parseSignInLink';

const Stack = createNativeStackNavigator();

const SignedOutStack = ({pendingUrl}) => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name={ROUTES.SIGN_IN}>
      {({navigation}) => (
        <SignIn
          navigation={navigation}
          linkedEmail={parseSignInLink(pendingUrl)}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name={RESET_PASSWORD_ROUTE} component={ResetPassword} />
    <Stack.Screen
      name={ROUTES.CREATE_ORGANISATION}
      component={CreateOrganisation}
    />
  </Stack.Navigator>
);

export default SignedOutStack;
