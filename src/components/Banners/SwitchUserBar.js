import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {GUTTER, TOUCH_TARGET} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useCurrentUser} from '@providers/AccountContext';
import {useSessionManager} from '@providers/RuntimeContext';
import {useStyles} from '@providers/ThemeProvider';
import {selectIsShared} from '@redux/Slices/sessionSlice';

/** On every screen of a shared device, names the user whose work is being recorded. */
const SwitchUserBar = () => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {name} = useCurrentUser();
  const {switchUser} = useSessionManager();
  const isShared = useSelector(selectIsShared);

  return (
    isShared && (
      <View style={styles.bar}>
        <Icon name="account-circle" size={22} color="secondaryText" />
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.name}>
          {name}
        </AppText>
        <Touchable style={styles.button} onPress={switchUser}>
          <Icon name="swap-horizontal" size={22} color="link" />
          <AppText variant="link" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('sharedMode.switchUser')}
          </AppText>
        </Touchable>
      </View>
    )
  );
};

export default SwitchUserBar;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: GUTTER,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.tint,
    },
    name: {flex: 1},
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: GUTTER,
    },
  });
