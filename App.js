import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import CrashBoundary from '@components/States/CrashBoundary';
import RootNavigator from '@navigations/RootNavigator';
import {RuntimeContext} from '@providers/RuntimeContext';
import ThemeProvider from '@providers/ThemeProvider';
import ToastProvider from '@providers/ToastProvider';
import '@translations/i18n';

/** @param props.runtime the result of `startRuntime` */
const App = ({runtime}) => (
  <GestureHandlerRootView style={styles.root}>
    {/* Without `initialMetrics`, the session is not restored until the first native layout. */}
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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

export default App;

const styles = StyleSheet.create({root: {flex: 1}});
