import {StyleSheet} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import {useStyles} from '@providers/ThemeProvider';
import {PHOTO_TILE_SIZE} from './PhotoGrid';

const AddTile = ({icon, label, onPress}) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={26} color="link" />
    </Touchable>
  );
};

export default AddTile;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    tile: {
      width: PHOTO_TILE_SIZE,
      height: PHOTO_TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: 10,
      borderColor: colors.link,
      backgroundColor: colors.tint,
    },
  });
