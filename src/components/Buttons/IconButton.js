import {StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {TOUCH_TARGET} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

const IconButton = ({
  icon,
  label,
  color,
  size = 26,
  badgeCount = 0,
  ...touchableProps
}) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="badge"
            allowFontScaling={false}
            style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

export default IconButton;

const buildStyles = ({fills}) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    badge: {
      position: 'absolute',
      top: 5,
      left: 25,
      minWidth: 18,
      paddingHorizontal: 4,
      borderRadius: 9,
      backgroundColor: fills.danger.background,
    },
    badgeText: {
      color: fills.danger.foreground,
      fontSize: 11,
      lineHeight: 18,
      textAlign: 'center',
    },
  });
