import {StyleSheet, View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import Circle from '@components/Icons/Circle';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';

const CONTENT_WIDTH = 360;
const PICTURE_SIZE = 108;
const RING_ALPHA_HEX = '24';

/**
 * @param [props.fill] a key of `theme.fills`, for a result such as "Do not use"
 * @param [props.action] the props of an `ActionButton`
 * @param [props.isPlain] omits the card
 */
const EmptyState = ({
  icon,
  fill,
  title,
  message,
  action,
  isPlain = false,
  children,
}) => {
  const {fills} = useTheme();
  const Container = isPlain ? View : Card;
  return (
    <Container style={styles.container}>
      {fill ? (
        <Circle
          size={PICTURE_SIZE}
          color={fills[fill].background + RING_ALPHA_HEX}>
          <IconCircle icon={icon} fill={fill} size={84} />
        </Circle>
      ) : (
        <IconCircle icon={icon} size={PICTURE_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText
          variant={fill ? 'display' : 'title'}
          role="heading"
          align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </Container>
  );
};

export default EmptyState;

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: 16, padding: 20, paddingTop: 28},
  texts: {gap: 6, width: '100%', maxWidth: CONTENT_WIDTH},
  action: {width: '100%', maxWidth: CONTENT_WIDTH},
});
