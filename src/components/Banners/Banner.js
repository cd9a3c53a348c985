import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {CONTROL_RADIUS} from '@constants/sizing';
import {useTheme} from '@providers/ThemeProvider';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';

const MAX_INLINE_ACTION_FONT_SCALE = 1.4;
const TONES = {
  info: {background: 'tint', foreground: 'text', icon: 'information-outline'},
  success: {
    background: 'successTint',
    foreground: 'success',
    icon: 'check-circle-outline',
  },
  warning: {
    background: 'warningTint',
    foreground: 'text',
    icon: 'alert-outline',
  },
  danger: {
    background: 'dangerTint',
    foreground: 'danger',
    icon: 'alert-circle-outline',
  },
};

/**
 * @param {{label: string, onPress(): void}} [props.action]
 * @param {{label: string, onPress(): void}} [props.secondaryAction] shown before `action`
 * @param [props.isAnnounced] makes the screen reader speak the banner when it appears
 */
const Banner = ({
  tone = 'info',
  icon,
  title,
  message,
  action,
  secondaryAction,
  isAnnounced = tone === 'danger',
  maxMessageFontScale,
  style,
}) => {
  const {colors} = useTheme();
  const isActionBelow = useFontScale() > MAX_INLINE_ACTION_FONT_SCALE;
  const {background, foreground, icon: toneIcon} = TONES[tone];
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <View
        style={[
          styles.texts,
          action && styles.textsBesideAction,
          isActionBelow && styles.wideTexts,
        ]}>
        {Boolean(title) && (
          <AppText variant="link" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText
            variant="secondary"
            color={foreground}
            maxFontSizeMultiplier={maxMessageFontScale}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          {secondaryAction && (
            <LinkButton {...secondaryAction} color={foreground} />
          )}
          <LinkButton {...action} color={foreground} />
        </View>
      )}
    </View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: '60%', paddingVertical: 10},
  textsBesideAction: {minWidth: 170},
  wideTexts: {flexBasis: '80%'},
  actions: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 20,
    marginLeft: 'auto',
  },
});
