import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconCircle from '@components/Icons/IconCircle';
import Logo from '@components/Icons/Logo';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';

/** A centred column under `icon` or the logo, for screens that have no header. */
const AuthLayout = ({icon, title, message, children}) => {
  const insets = useSafeAreaInsets();
  return (
    <ScreenLayout header={<View style={{height: insets.top}} />}>
      <ScrollContent>
        <View style={styles.column}>
          <View style={styles.brand}>
            {icon ? (
              <IconCircle icon={icon} fill="primary" size={84} />
            ) : (
              <Logo />
            )}
            <AppText
              variant="display"
              role="heading"
              align="center"
              style={styles.title}>
              {title}
            </AppText>
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AuthLayout;

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: GAP,
    width: '100%',
    maxWidth: 440,
  },
  brand: {alignItems: 'center', paddingBottom: GAP},
  title: {marginTop: GAP},
});
