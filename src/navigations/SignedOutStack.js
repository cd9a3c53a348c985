import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '@constants/routeNames';
import CreateOrganisation from '@screens/auth/CreateOrganisation';
import ResetPassword from '@screens/auth/ResetPassword';
import SignIn from '@screens/auth/SignIn';
import {parseSignInLink} from './parseSignInLink';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator();

const SignedOutStack = ({pendingUrl}) => {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name={ROUTES.SIGN_IN}>
        {({navigation}) => (
          <SignIn
            navigation={navigation}
            linkedEmail={parseSignInLink(pendingUrl)}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name={ROUTES.RESET_PASSWORD} component={ResetPassword} />
      <Stack.Screen
        name={ROUTES.CREATE_ORGANISATION}
        component={CreateOrganisation}
      />
    </Stack.Navigator>
  );
};

export default SignedOutStack;
