import {useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Icon from '@components/Icons/Icon';
import {ActionBarContext} from '@components/Layout/ActionBar';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {BUTTON_HEIGHT, CONTROL_RADIUS} from '@constants/sizing';
import {useTheme} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';
import Touchable from './Touchable';

/** Above this scale the icon is omitted, so that the label has the whole width. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

const getVariantColors = ({colors, fills}, variant) =>
  ({
    secondary: {
      background: colors.card,
      foreground: colors.link,
      border: colors.border,
    },
    disabled: {
      background: colors.page,
      foreground: colors.secondaryText,
      border: colors.border,
    },
  })[variant] ?? fills[variant];

/**
 * `variant` is `primary`, `secondary` or `danger`. With `disabledReason` the button
 * looks disabled, and pressing it shows the reason.
 */
const ActionButton = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabledReason,
  onPress,
  style,
}) => {
  const isInActionBar = useContext(ActionBarContext);
  const {showNotice} = useToast();
  const fontScale = useFontScale();
  const hasIcon =
    Boolean(icon) && !isLoading && fontScale <= MAX_FONT_SCALE_WITH_ICON;
  const {
    background,
    foreground,
    border = background,
  } = getVariantColors(useTheme(), disabledReason ? 'disabled' : variant);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={disabledReason || undefined}
      disabled={isLoading}
      onPress={disabledReason ? () => showNotice(disabledReason) : onPress}
      style={[
        styles.button,
        {backgroundColor: background, borderColor: border},
        isInActionBar && styles.stretched,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {hasIcon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={variant === 'secondary' ? 'cardTitle' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default ActionButton;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  stretched: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8},
  label: {flexShrink: 1},
});
