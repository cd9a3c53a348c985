import {StyleSheet} from 'react-native';
import AppText from '@components/Text/AppText';
import {TOUCH_TARGET} from '@constants/sizing';
import Touchable from './Touchable';

const LinkButton = ({
  label,
  color,
  align = 'center',
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) => (
  <Touchable style={[styles.button, style]} {...touchableProps}>
    <AppText
      variant="link"
      color={color}
      align={align}
      maxFontSizeMultiplier={maxFontSizeMultiplier}>
      {label}
    </AppText>
  </Touchable>
);

export default LinkButton;

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
