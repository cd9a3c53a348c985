import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import {CARD_PADDING, CARD_RADIUS, GAP} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';

const Card = ({
  onPress,
  isSelected = false,
  isDanger = false,
  style,
  ...viewProps
}) => {
  const styles = useStyles(buildStyles);
  const cardStyle = [
    styles.card,
    isSelected && styles.selected,
    isDanger && styles.danger,
    style,
  ];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
};

export default Card;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: GAP,
      padding: CARD_PADDING,
      borderWidth: 1,
      borderRadius: CARD_RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: {borderColor: colors.link, backgroundColor: colors.tint},
    danger: {borderColor: colors.danger},
  });
