import {StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import {CATEGORY_ICONS, GENERIC_CATEGORY_ICON} from '@constants/categoryIcons';
import {useStyles} from '@providers/ThemeProvider';

/** A tile as large as a `Thumbnail` of the same `size`. An absent or unknown `icon` is the generic one. */
const CategoryIcon = ({icon, size = 44}) => {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.tile, {width: size, height: size}]}>
      <Icon
        name={CATEGORY_ICONS.includes(icon) ? icon : GENERIC_CATEGORY_ICON}
        size={Math.round(size * 0.55)}
        color="link"
      />
    </View>
  );
};

export default CategoryIcon;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.tint,
    },
  });
