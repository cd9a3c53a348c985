/** An asset's meter. The server has the same plausibility rule; both are tested on test/rule-cases.json. */
import {isEarlier} from './timestamps';

const HOUR_UNIT_PATTERN = /(^| )(h|hrs?|hours?)\.?$/i;
const MAX_DAILY_HOURS = 24;
const MAX_DAILY_UNITS = 2000;
const MAX_READING = 1e9;
const DAY_MS = 24 * 60 * 60 * 1000;
const IN_DATE_REASONS = ['interval', 'rescheduled'];

export const READING_FLAGS = ['meter_reading_lower', 'meter_reading_high'];

/** Returns the `{value, readAt}` of the asset's reading, or null if it has none. */
export const getCurrentReading = ({meterReading, meterReadAt}) =>
  meterReadAt ? {value: meterReading, readAt: meterReadAt} : null;

/** Returns the answered item that holds a meter reading, if there is one. */
export const findMeterAnswer = answeredItems =>
  answeredItems.find(
    ({item, answer}) => item.isMeter && typeof answer.value === 'number',
  );

/** Returns why a reading cannot follow `previous`, as one of `READING_FLAGS`, or null if it can. */
export const findReadingFlag = ({value, readAt, unit}, previous) => {
  if (value < (previous?.value ?? 0)) {
    return 'meter_reading_lower';
  }
  if (value > MAX_READING) {
    return 'meter_reading_high';
  }
  if (!previous) {
    return null;
  }
  const elapsedMs = Date.parse(readAt) - Date.parse(previous.readAt);
  const dayCount = Math.max(elapsedMs, 0) / DAY_MS + 1;
  const dailyLimit = HOUR_UNIT_PATTERN.test(unit)
    ? MAX_DAILY_HOURS
    : MAX_DAILY_UNITS;
  return value - previous.value > dayCount * dailyLimit
    ? 'meter_reading_high'
    : null;
};

/** The sum is rounded, so that 0.1 + 0.2 has reached 0.3. */
export const computeDueReading = ({intervalCount}, passedReading) =>
  Number((passedReading + intervalCount).toFixed(3));

/** Returns the meter `schedule`, overdue if `meterReading` has reached its `nextDueReading`. */
export const applyMeterReading = (schedule, meterReading) =>
  schedule.nextDueReading !== null &&
  meterReading >= schedule.nextDueReading &&
  IN_DATE_REASONS.includes(schedule.dueReason)
    ? {...schedule, dueReason: 'meter_reached'}
    : schedule;

/** Returns `asset` after a reading. One that is implausible, or older than the asset's, changes nothing. */
export const recordMeterReading = (asset, {value, readAt, unit}) => {
  if (
    isEarlier(readAt, asset.meterReadAt) ||
    findReadingFlag({value, readAt, unit}, getCurrentReading(asset))
  ) {
    return asset;
  }
  const schedules = asset.schedules?.map(schedule => {
    if (schedule.intervalUnit !== 'meter' || !schedule.lastPassedAt) {
      return schedule;
    }
    // A pass that had no reading counts from the first one.
    const nextDueReading =
      schedule.nextDueReading ?? computeDueReading(schedule, value);
    return applyMeterReading({...schedule, nextDueReading}, value);
  });
  return {
    ...asset,
    schedules,
    meterReading: value,
    meterReadAt: readAt,
    meterUnit: unit,
  };
};
