import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import AccountProvider from '@providers/AccountProvider';
import {
  usePlatformServices,
  useSessionManager,
} from '@providers/RuntimeContext';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {loadPreferences} from '@redux/Slices/preferencesSlice';
import BiometricOptIn from '@screens/auth/BiometricOptIn';
import ReplaceTemporaryPassword from '@screens/auth/ReplaceTemporaryPassword';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import LinkOpener from './LinkOpener';
import LockGate from './LockGate';
import SignedInStack from './SignedInStack';
import SignedOutStack from './SignedOutStack';

const buildNavigationTheme = ({isDark, colors}) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: colors.page, card: colors.card},
});

const RootNavigator = () => {
  const dispatch = useDispatch();
  const theme = useTheme();
  const styles = useStyles(buildStyles);
  const sessionManager = useSessionManager();
  const {links} = usePlatformServices();
  const throwInRender = useThrowInRender();
  const {isRestored, user, isLocked, lockSetting} = useSelector(
    state => state.session,
  );
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  // A link that arrives before sign-in is opened after it.
  const [pendingUrl, setPendingUrl] = useState(null);

  useEffect(() => links.subscribeToUrls(setPendingUrl), [links]);

  useEffect(() => {
    Promise.all([
      dispatch(loadPreferences()),
      sessionManager.restoreSession(),
    ]).catch(throwInRender);
  }, [dispatch, sessionManager, throwInRender]);

  const renderScreens = () => {
    if (!user) {
      return !isLocked && <SignedOutStack pendingUrl={pendingUrl} />;
    }
    if (user.mustChangePassword) {
      return <ReplaceTemporaryPassword />;
    }
    if (lockSetting === 'offered') {
      return <BiometricOptIn />;
    }
    return (
      <AccountProvider user={user}>
        <SignedInStack>
          {pendingUrl && (
            <LinkOpener url={pendingUrl} onOpened={() => setPendingUrl(null)} />
          )}
        </SignedInStack>
      </AccountProvider>
    );
  };

  return (
    <LockGate>
      <SafeAreaView edges={['left', 'right']} style={styles.root}>
        {isRestored && (
          <NavigationContainer
            key={user?.id}
            theme={navigationTheme}
            documentTitle={{enabled: false}}>
            {renderScreens()}
          </NavigationContainer>
        )}
      </SafeAreaView>
    </LockGate>
  );
};

export default RootNavigator;

const buildStyles = ({colors}) =>
  StyleSheet.create({root: {flex: 1, backgroundColor: colors.card}});
