import {StyleSheet, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import {useFontScale} from '@components/Text/useFontScale';

// The height of a field's label and the gap below it.
const LABEL_HEIGHT = 28;

/** Labelled fields, with a button beside their first input. */
const RemovableRow = ({removeLabel, onRemove, children}) => (
  <View style={styles.row}>
    <View style={styles.fields}>{children}</View>
    <View style={{marginTop: LABEL_HEIGHT * useFontScale()}}>
      <IconButton
        icon="close"
        size={22}
        color="secondaryText"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  </View>
);

export default RemovableRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginRight: -12},
  fields: {flex: 1},
});
