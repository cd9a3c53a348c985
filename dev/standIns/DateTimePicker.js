import moment from 'moment';

const INPUTS = {
  date: {type: 'date', format: 'YYYY-MM-DD', units: ['year', 'month', 'date']},
  time: {type: 'time', format: 'HH:mm', units: ['hour', 'minute']},
  datetime: {
    type: 'datetime-local',
    format: 'YYYY-MM-DDTHH:mm',
    units: ['year', 'month', 'date', 'hour', 'minute'],
  },
};

const DIALOG_STYLE = {
  border: 0,
  borderRadius: 14,
  padding: 20,
  font: '16px Nunito-Regular',
};
const FORM_STYLE = {display: 'grid', gap: 12};
const CONTROL_STYLE = {minHeight: 44, font: 'inherit'};

const showDialog = dialog => {
  dialog?.showModal();
};

const DateTimePicker = ({
  value,
  mode,
  minimumDate,
  title,
  onConfirm,
  onCancel,
}) => {
  const {type, format, units} = INPUTS[mode];
  const initialDate = minimumDate && value < minimumDate ? minimumDate : value;

  const confirmValue = event => {
    event.preventDefault();
    const pickedMoment = moment(event.target.elements.picked.value, format);
    onConfirm(
      moment(initialDate)
        .set(
          Object.fromEntries(units.map(unit => [unit, pickedMoment.get(unit)])),
        )
        .toDate(),
    );
  };

  return (
    <dialog
      ref={showDialog}
      aria-label="Date picker"
      style={DIALOG_STYLE}
      onCancel={onCancel}>
      <form style={FORM_STYLE} onSubmit={confirmValue}>
        <label htmlFor="picked">{title}</label>
        <input
          id="picked"
          required
          type={type}
          min={minimumDate && moment(minimumDate).format(format)}
          defaultValue={moment(initialDate).format(format)}
          style={CONTROL_STYLE}
        />
        <button style={CONTROL_STYLE}>Confirm</button>
        <button type="button" style={CONTROL_STYLE} onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>
  );
};

export default DateTimePicker;
