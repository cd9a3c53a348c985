import './support/nativeModules';
import {render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import StandIn from '../../dev/standIns/DateTimePicker';
import Adapter from '../../src/platform/DateTimePicker';

const VALUE = new Date('2030-06-14T08:00:00Z');

const getOpenCall = () => NativeModules.RNDatePicker.openPicker.mock.lastCall;

/** A driver's `confirmPicker(localTime)` confirms the date that the picker opened with if `localTime` is omitted. */
const nativeDriver = Platform.select({
  ios: {
    confirmPicker(localTime) {
      const [{date}, onConfirm] = getOpenCall();
      onConfirm({timestamp: Date.parse(localTime ?? date)});
    },
    cancelPicker() {
      const [, , onCancel] = getOpenCall();
      onCancel();
    },
  },
  android: {
    confirmPicker(localTime) {
      const [{id, date}] = getOpenCall();
      DeviceEventEmitter.emit('onConfirm', {
        id,
        date: new Date(localTime ?? date).toISOString(),
      });
    },
    cancelPicker() {
      const [{id}] = getOpenCall();
      DeviceEventEmitter.emit('onCancel', {id});
    },
  },
});

const browserDriver = {
  confirmPicker(localTime) {
    const {defaultValue} = screen.UNSAFE_getByType('input').props;
    screen.UNSAFE_getByType('form').props.onSubmit({
      preventDefault() {},
      target: {elements: {picked: {value: localTime ?? defaultValue}}},
    });
  },
  cancelPicker: () =>
    screen.UNSAFE_getByProps({children: 'Cancel'}).props.onClick(),
};

describe.each([
  ['adapter', Adapter, nativeDriver],
  ['stand-in', StandIn, browserDriver],
])('the %s', (_name, DateTimePicker, {confirmPicker, cancelPicker}) => {
  const renderPicker = props => {
    const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
    render(
      <DateTimePicker
        title="Due"
        mode="datetime"
        value={VALUE}
        {...handlers}
        {...props}
      />,
    );
    return handlers;
  };

  test("reports the picked time in the device's zone", () => {
    const {onConfirm} = renderPicker();

    confirmPicker('2030-06-15T10:30');

    expect(onConfirm.mock.calls).toEqual([[new Date('2030-06-15T09:30:00Z')]]);
  });

  test.each(['date', 'time', 'datetime'])(
    'reports an untouched value unchanged in %s mode',
    mode => {
      const {onConfirm} = renderPicker({mode});

      confirmPicker();

      expect(onConfirm.mock.calls).toEqual([[VALUE]]);
    },
  );

  test('opens at minimumDate if value is earlier', () => {
    const minimumDate = new Date('2030-06-20T12:00:00Z');
    const {onConfirm} = renderPicker({minimumDate});

    confirmPicker();

    expect(onConfirm.mock.calls).toEqual([[minimumDate]]);
  });

  test('reports a cancellation and no date', () => {
    const {onConfirm, onCancel} = renderPicker();

    cancelPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
