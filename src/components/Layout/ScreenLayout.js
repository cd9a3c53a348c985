import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import ConnectionBanner from '@components/Banners/ConnectionBanner';
import SwitchUserBar from '@components/Banners/SwitchUserBar';
import {AccountContext} from '@providers/AccountContext';
import {useStyles} from '@providers/ThemeProvider';
import ActionBar from './ActionBar';
import {useIsDetailPane} from './DetailPaneContext';

/**
 * The frame of every screen. `children` is one `ScrollContent` or list.
 * @param props.footer `ActionButton`s fixed at the bottom, above the keyboard
 */
const ScreenLayout = ({header, footer, floatingButton, children}) => {
  const styles = useStyles(buildStyles);
  const isSignedIn = useContext(AccountContext) !== null;
  const isDetailPane = useIsDetailPane();

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {isSignedIn && !isDetailPane && <SwitchUserBar />}
      {isSignedIn && !isDetailPane && <ConnectionBanner />}
      <View style={styles.body}>
        {children}
        {floatingButton}
      </View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
};

export default ScreenLayout;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    body: {flex: 1},
  });
