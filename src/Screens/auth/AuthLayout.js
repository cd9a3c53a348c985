import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconCircle from '@components/Icons/IconCircle';
import Logo from '@components/Icons/Logo';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {GAP, WIDE_MIN_WIDTH} from '@constants/sizing';
import BrandPanel from './BrandPanel';

/** A centred column under `icon` or the logo, for screens that have no header. */
const AuthLayout = ({icon, title, message, children}) => {
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  return (
    <View style={styles.panes}>
      {width >= WIDE_MIN_WIDTH && <BrandPanel />}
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
              <AppText
                color="secondaryText"
                align="center"
                style={styles.message}>
                {message}
              </AppText>
            </View>
            {children}
          </View>
        </ScrollContent>
      </ScreenLayout>
    </View>
  );
};

export default AuthLayout;

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: GAP,
    width: '100%',
    maxWidth: 440,
  },
  brand: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingBottom: GAP,
  },
  title: {marginTop: GAP},
  message: {alignSelf: 'stretch'},
});
