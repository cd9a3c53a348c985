import {StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';

/** `fill` is a key of `theme.fills`, or `{background, foreground}`. */
const StatusBadge = ({fill, icon, label}) => {
  const {background, foreground} = useTheme().fills[fill] ?? fill;
  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      <Icon name={icon} size={14} color={foreground} />
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
};

export default StatusBadge;

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
  },
});
