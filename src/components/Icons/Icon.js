import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@providers/ThemeProvider';

/** Decorative: the control or text beside it carries the meaning. `color` is as for `AppText`. */
const Icon = ({name, size = 24, color = 'text'}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
};

export default Icon;
