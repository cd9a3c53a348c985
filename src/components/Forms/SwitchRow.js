import {StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import {useStyles} from '@providers/ThemeProvider';

/** The whole row is the switch, which gives a gloved hand a large target. */
const SwitchRow = ({label, hint, leading, value, onChange}) => {
  const styles = useStyles(buildStyles);
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      leading={leading}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
};

export default SwitchRow;

const buildStyles = ({colors, fills}) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: 15,
      backgroundColor: colors.fieldBorder,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      backgroundColor: fills.primary.background,
    },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: 12,
      backgroundColor: fills.primary.foreground,
    },
  });
