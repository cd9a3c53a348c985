import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Avatar from '@components/Icons/Avatar';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';

// In a shorter window, the avatar would push the PIN pad's last row out of view.
const MIN_HEIGHT_WITH_AVATAR = 700;

/** Says whose PIN or password a screen asks for. */
const UserPrompt = ({user: {name, details}, message}) => {
  const {height} = useWindowDimensions();
  const hasAvatar = height >= MIN_HEIGHT_WITH_AVATAR * useFontScale();
  const textProps = {
    align: 'center',
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  };
  return (
    <View style={styles.prompt}>
      {hasAvatar && <Avatar name={name} size={76} />}
      <AppText {...textProps} variant="title" style={hasAvatar && styles.name}>
        {name}
      </AppText>
      {Boolean(details) && (
        <AppText {...textProps} variant="secondary">
          {details}
        </AppText>
      )}
      <AppText {...textProps} color="secondaryText">
        {message}
      </AppText>
    </View>
  );
};

export default UserPrompt;

const styles = StyleSheet.create({
  prompt: {alignItems: 'center', gap: 4},
  name: {marginTop: 4},
});
