import {boolean, number, object, string} from 'yup';
import {INTERVAL_RANGE} from '@components/Forms/IntervalField';
import {defineInteger, defineRequiredChoice} from '@utils/validation';

/** The server applies the same limits. */
export const MAX_SCHEDULE_COUNT = 10;
const MAX_INTERVAL_COUNTS = {
  shift: 1,
  day: INTERVAL_RANGE.max,
  month: 120,
  meter: 1000000,
};

/** What the form suggests when its user chooses the unit. */
export const DEFAULTS_BY_UNIT = {
  shift: {intervalCount: '1', isUseBased: true},
  day: {intervalCount: '7', isUseBased: false},
  month: {intervalCount: '6', isUseBased: false},
  meter: {intervalCount: '500', isUseBased: false},
};

export const SCHEDULE_SCHEMA = object({
  templateId: defineRequiredChoice(),
  intervalUnit: defineRequiredChoice(),
  intervalCount: number().when('intervalUnit', ([intervalUnit]) =>
    defineInteger(1, MAX_INTERVAL_COUNTS[intervalUnit]),
  ),
  isUseBased: boolean(),
  teamId: string().nullable(),
});

/** `schedule` is undefined for a new one. */
export const buildScheduleValues = schedule => ({
  templateId: schedule?.templateId ?? '',
  intervalUnit: schedule?.intervalUnit ?? 'day',
  intervalCount: String(
    schedule?.intervalCount ?? DEFAULTS_BY_UNIT.day.intervalCount,
  ),
  isUseBased: schedule?.isUseBased ?? false,
  teamId: schedule?.teamId ?? null,
});
