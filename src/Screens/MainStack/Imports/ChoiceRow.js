import {StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import {GAP} from '@constants/sizing';

/** A row of a `SectionCard` with its answers below it. Other props go to `ListRow`. */
const ChoiceRow = ({options, value, onChange, ...rowProps}) => (
  <View style={styles.row}>
    <ListRow {...rowProps} />
    <ChoiceButtons
      groupLabel={rowProps.title}
      options={options}
      value={value}
      onChange={onChange}
    />
  </View>
);

export default ChoiceRow;

const styles = StyleSheet.create({row: {paddingBottom: GAP}});
