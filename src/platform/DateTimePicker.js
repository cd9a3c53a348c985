// Metro defers a `require` until its first use; a default import would load at launch.
const DatePicker = require('react-native-date-picker').default;

/** A modal picker that is open while it is mounted. `mode` is `date`, `time` or `datetime`. */
const DateTimePicker = ({
  value,
  mode,
  minimumDate,
  title,
  isDark,
  onConfirm,
  onCancel,
}) => (
  <DatePicker
    modal
    open
    // Android confirms an untouched `date` even if it is before `minimumDate`.
    date={minimumDate && value < minimumDate ? minimumDate : value}
    mode={mode}
    minimumDate={minimumDate}
    title={title}
    locale="en-GB"
    is24hourSource="locale"
    theme={isDark ? 'dark' : 'light'}
    onConfirm={onConfirm}
    onCancel={onCancel}
  />
);

export default DateTimePicker;
