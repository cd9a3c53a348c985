import {StyleSheet} from 'react-native';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';

/** A paragraph inside a `SectionCard`. */
const TextRow = ({text, variant = 'secondary'}) => (
  <AppText variant={variant} style={styles.text}>
    {text}
  </AppText>
);

export default TextRow;

const styles = StyleSheet.create({text: {paddingVertical: GAP}});
