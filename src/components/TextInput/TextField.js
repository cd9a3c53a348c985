import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import FieldFrame from '@components/Forms/FieldFrame';
import AppText from '@components/Text/AppText';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {MAX_FONT_SCALE} from '@constants/typography';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {reportUserActivity} from '@utils/userActivity';
import {buildFieldStyles} from './fieldStyles';

/** Other props go to `TextInput`; see keyboards.js for the usual sets. */
const TextField = ({
  label,
  isRequired,
  hint,
  error,
  suffix,
  isPassword = false,
  style,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(buildFieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          // iOS scrolls a multiline field above the keyboard only if the field itself does not scroll.
          scrollEnabled={!inputProps.multiline}
          secureTextEntry={isPassword && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onChange={reportUserActivity}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText variant="label" color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={22}
            color="secondaryText"
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

export default TextField;
