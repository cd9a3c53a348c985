import {StyleSheet, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import Icon from './Icon';

/** `fill` is a key of `theme.fills`. Without it the circle is tinted. */
const IconCircle = ({icon, fill, size = 36}) => {
  const {colors, fills} = useTheme();
  const {background, foreground} = fills[fill] ?? {
    background: colors.tint,
    foreground: colors.link,
  };

  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: background,
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
};

export default IconCircle;

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
