import {Text} from 'react-native';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '@constants/typography';
import {useTheme} from '@providers/ThemeProvider';

/** `color` is a key of `theme.colors` or a literal colour. */
const AppText = ({
  variant = 'body',
  color,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  const {style: variantStyle, color: variantColor} = TEXT_VARIANTS[variant];
  const colorName = color ?? variantColor;

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        variantStyle,
        {color: colors[colorName] ?? colorName, textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
