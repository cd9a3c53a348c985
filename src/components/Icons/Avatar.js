import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';

const getInitials = name => {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([firstLetter]) => firstLetter);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

const Avatar = ({name, size = 38, fill = 'primary'}) => {
  const {background, foreground} = useTheme().fills[fill];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: background,
        },
      ]}>
      <AppText
        variant={size > 48 ? 'title' : 'link'}
        color={foreground}
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
