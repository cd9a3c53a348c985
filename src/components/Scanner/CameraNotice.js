import {ScrollView, StyleSheet} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {GUTTER} from '@constants/sizing';

/** Larger text would push the button out of the viewfinder. */
const MAX_NOTICE_FONT_SCALE = 1.3;

/** Says why a `Viewfinder` has no picture. `action` is the props of an `ActionButton`. */
const CameraNotice = ({title, message, action}) => (
  <ScrollView contentContainerStyle={styles.content}>
    <Icon name="camera-off-outline" size={36} color="onPhoto" />
    <AppText
      variant="section"
      role="heading"
      color="onPhoto"
      align="center"
      maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}>
      {title}
    </AppText>
    <AppText
      variant="secondary"
      color="onPhoto"
      align="center"
      maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}>
      {message}
    </AppText>
    <ActionButton {...action} style={styles.action} />
  </ScrollView>
);

export default CameraNotice;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: GUTTER,
  },
  action: {marginTop: 6, paddingHorizontal: 24},
});
