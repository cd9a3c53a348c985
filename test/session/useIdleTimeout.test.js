import {renderHook} from '@testing-library/react-native';
import {RuntimeContext} from '@providers/RuntimeContext';
import {useIdleTimeout} from '@session/useIdleTimeout';
import {reportUserActivity} from '@utils/userActivity';
import {createFakePlatformServices} from '../fakes/platformServices';

const HOUR_MS = 3600000;

const platformServices = createFakePlatformServices();
const onIdle = jest.fn();

const RuntimeProvider = ({children}) => (
  <RuntimeContext value={{platformServices}}>{children}</RuntimeContext>
);

/** Neither timers nor the monotonic clock move, as during sleep or when the clock is set. */
const moveDeviceClock = offsetMs => jest.setSystemTime(Date.now() + offsetMs);

jest.useFakeTimers();

beforeEach(() => {
  onIdle.mockClear();
  renderHook(() => useIdleTimeout(true, onIdle), {wrapper: RuntimeProvider});
});

test.each([
  [119000, 0],
  [120000, 1],
])('%i ms without activity give %i calls', (idleMs, expectedCallCount) => {
  jest.advanceTimersByTime(idleMs);

  expect(onIdle).toHaveBeenCalledTimes(expectedCallCount);
});

test('activity restarts the timeout', () => {
  jest.advanceTimersByTime(100000);

  reportUserActivity();
  jest.advanceTimersByTime(100000);

  expect(onIdle).not.toHaveBeenCalled();
});

test('time in the background adds to the idle time before it', () => {
  jest.advanceTimersByTime(60000);
  moveDeviceClock(60000);

  platformServices.network.emitForeground();

  expect(onIdle).toHaveBeenCalledTimes(1);
});

test('a minute in the camera does not time out', () => {
  moveDeviceClock(60000);

  platformServices.network.emitForeground();

  expect(onIdle).not.toHaveBeenCalled();
});

test('a touch after a missed timer times out', () => {
  moveDeviceClock(HOUR_MS);

  reportUserActivity();

  expect(onIdle).toHaveBeenCalledTimes(1);
});

test('the first touch after a timeout does not time out again', () => {
  jest.advanceTimersByTime(130000);

  reportUserActivity();

  expect(onIdle).toHaveBeenCalledTimes(1);
});

test('setting the clock back times out', () => {
  moveDeviceClock(-HOUR_MS);

  platformServices.network.emitForeground();

  expect(onIdle).toHaveBeenCalledTimes(1);
});
