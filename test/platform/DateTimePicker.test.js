import './support/nativeModules';
import {render} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import DateTimePicker from '../../src/platform/DateTimePicker';

const PICKED_DATE = new Date('2030-06-15T09:30:00Z');

const confirmNativePicker = date => {
  const [{id}, onConfirm] = NativeModules.RNDatePicker.openPicker.mock.lastCall;
  return Platform.OS === 'ios'
    ? onConfirm({timestamp: date.getTime()})
    : DeviceEventEmitter.emit('onConfirm', {id, date: date.toISOString()});
};

test('the picker opens on mount and reports the confirmed date', () => {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      title="Due"
      mode="datetime"
      value={new Date('2030-06-14T08:00:00Z')}
      onConfirm={onConfirm}
    />,
  );

  confirmNativePicker(PICKED_DATE);

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});
