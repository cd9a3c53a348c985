import {StyleSheet, View} from 'react-native';

/** Decorative: a disc of `color` with `children` at its centre. */
const Circle = ({size, color, children}) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
      },
    ]}>
    {children}
  </View>
);

export default Circle;

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
