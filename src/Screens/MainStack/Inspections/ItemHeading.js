import {StyleSheet, View} from 'react-native';
import {useFontScale} from '@components/Text/useFontScale';

const MIN_TEXT_WIDTH = 150;

/** The text of a checklist item with its `badge`, which moves below the text if that would be too narrow. */
const ItemHeading = ({badge, children}) => (
  <View style={styles.heading}>
    <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * useFontScale()}]}>
      {children}
    </View>
    {badge}
  </View>
);

export default ItemHeading;

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 8,
    rowGap: 4,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
