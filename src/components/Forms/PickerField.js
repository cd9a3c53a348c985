import {View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {buildFieldStyles} from '@components/TextInput/fieldStyles';
import {useStyles} from '@providers/ThemeProvider';
import FieldFrame from './FieldFrame';

/** An outlined field that opens a picker. */
const PickerField = ({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}) => {
  const styles = useStyles(buildFieldStyles);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text || placeholder}`}
        style={[styles.box, Boolean(frameProps.error) && styles.invalidBox]}
        onPress={onPress}>
        <AppText color={text ? 'text' : 'secondaryText'} style={styles.value}>
          {text || placeholder}
        </AppText>
        <View style={styles.suffix}>
          <Icon name={icon} size={22} color="secondaryText" />
        </View>
      </Touchable>
    </FieldFrame>
  );
};

export default PickerField;
