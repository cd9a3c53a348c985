import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {CONTROL_RADIUS, TOUCH_TARGET} from '@constants/sizing';
import {useTheme} from '@providers/ThemeProvider';
import FieldFrame from './FieldFrame';

const CHARACTER_WIDTH = 10;
const BUTTON_PADDING = 4;

const getLongestWordLength = options =>
  Math.max(
    ...options
      .flatMap(({label}) => label.split(/[ -]/))
      .map(word => word.length),
  );

/**
 * A row of large radio buttons. It has fewer than `columnCount` columns where a word would not fit in one.
 * @param {{value: unknown, label: string, fill?: string, icon?: string}[]} props.options
 * @param [props.groupLabel] names the group for screen readers when there is no visible `label`
 */
const ChoiceButtons = ({
  options,
  value,
  onChange,
  groupLabel,
  columnCount = options.length,
  ...frameProps
}) => {
  const {colors, fills} = useTheme();
  const minWidth =
    getLongestWordLength(options) * CHARACTER_WIDTH * useFontScale() +
    2 * BUTTON_PADDING;
  const unselectedColors = {
    background: colors.card,
    foreground: colors.secondaryText,
    border: colors.border,
  };

  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={groupLabel ?? frameProps.label}
        style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          const {
            background,
            foreground,
            border = background,
          } = isSelected ? fills[option.fill ?? 'primary'] : unselectedColors;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              style={[
                styles.button,
                {
                  flexBasis: `${80 / columnCount}%`,
                  minWidth,
                  backgroundColor: background,
                  borderColor: border,
                },
              ]}
              onPress={() => onChange(option.value)}>
              {isSelected && option.icon && (
                <Icon name={option.icon} size={18} color={foreground} />
              )}
              <AppText
                variant="cardTitle"
                color={foreground}
                align="center"
                style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

export default ChoiceButtons;

const styles = StyleSheet.create({
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
    minHeight: TOUCH_TARGET,
    padding: BUTTON_PADDING,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
