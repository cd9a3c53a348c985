import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import CrashBoundary from '@components/States/CrashBoundary';
import RootNavigator from '@navigations/RootNavigator';
import {RuntimeContext} from '@providers/RuntimeContext';
import ThemeProvider from '@providers/ThemeProvider';
import ToastProvider from '@providers/ToastProvider';
import {createRuntime} from '@redux/Store/createRuntime';
import '@translations/i18n';

const App = ({apiUrl, platformServices}) => {
  const [runtime] = useState(() => createRuntime({apiUrl, platformServices}));
  useEffect(() => runtime.sessionManager.stopAccounts, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <ThemeProvider>
              <ToastProvider>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
              </ToastProvider>
            </ThemeProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({root: {flex: 1}});
