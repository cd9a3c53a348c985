import {StyleSheet} from 'react-native';
import FieldFrame from '@components/Forms/FieldFrame';
import {CONTROL_RADIUS} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import ScheduleEditor from './ScheduleEditor';

/**
 * `value` is a list of `{templateId, intervalCount, intervalUnit, isUseBased, teamId}`, primary first.
 * @param [props.canBeEmpty] lets the primary schedule be removed once it is the only one
 */
const ScheduleListField = ({
  value,
  onChange,
  canBeEmpty = false,
  ...frameProps
}) => {
  const styles = useStyles(buildStyles);
  const saveSchedule = (settings, editedSchedule) =>
    onChange(
      editedSchedule
        ? value.map(item => (item === editedSchedule ? settings : item))
        : [...value, settings],
    );

  return (
    <FieldFrame {...frameProps}>
      <ScheduleEditor
        style={styles.editor}
        schedules={value}
        canRemove={schedule =>
          schedule !== value[0] || (canBeEmpty && value.length === 1)
        }
        onSave={saveSchedule}
        onRemove={schedule => onChange(value.filter(item => item !== schedule))}
      />
    </FieldFrame>
  );
};

export default ScheduleListField;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    editor: {
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: CONTROL_RADIUS,
    },
  });
