import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {TOUCH_TARGET} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useStyles} from '@providers/ThemeProvider';

const Chip = ({label, icon, isSelected = false, ...touchableProps}) => {
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'link' : 'text';
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

export default Chip;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    target: {
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      maxWidth: '100%',
      paddingVertical: 4,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderWidth: 1,
      borderRadius: 20,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedChip: {borderColor: colors.link, backgroundColor: colors.tint},
    label: {flexShrink: 1},
  });
