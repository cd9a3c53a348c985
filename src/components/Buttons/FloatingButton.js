import {StyleSheet} from 'react-native';
import {GUTTER} from '@constants/sizing';
import ActionButton from './ActionButton';

const FloatingButton = props => (
  <ActionButton {...props} style={styles.button} />
);

export default FloatingButton;

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 28,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.25)',
  },
});
