import {Pressable, StyleSheet} from 'react-native';
import {reportUserActivity} from '@utils/userActivity';

/** The base of every control: a button by default, dimmed while pressed. `onPress` takes no event. */
const Touchable = ({style, onPress, ...pressableProps}) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, pressed && styles.pressed]}
    onPress={() => {
      // A screen reader or a keyboard presses without a touch.
      reportUserActivity();
      onPress();
    }}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
