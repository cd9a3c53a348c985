import {useTheme} from '@providers/ThemeProvider';
import Circle from './Circle';
import Icon from './Icon';

/** `fill` is a key of `theme.fills`. Without it the circle is tinted. */
const IconCircle = ({icon, fill, size = 36}) => {
  const {colors, fills} = useTheme();
  const {background, foreground} = fills[fill] ?? {
    background: colors.tint,
    foreground: colors.link,
  };

  return (
    <Circle size={size} color={background}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </Circle>
  );
};

export default IconCircle;
