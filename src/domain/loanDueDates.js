import {string} from 'yup';
import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {getLocalMoment, isPast} from '@utils/dates';

const DAY_COUNTS_BY_PRESET = {today: 0, tomorrow: 1, week: 7};

export const DUE_PRESETS = Object.keys(DAY_COUNTS_BY_PRESET);

const getEndOfDay = localMoment =>
  localMoment.endOf('day').startOf('second').toISOString();

/** Returns 23:59:59 in `timeZone` on the day of `preset`. */
export const getPresetDueAt = (preset, timeZone) =>
  getEndOfDay(
    getLocalMoment(getCurrentTime(), timeZone).add(
      DAY_COUNTS_BY_PRESET[preset],
      'days',
    ),
  );

/** Returns `dueAt` if it is later than `at`, and otherwise the next 23:59:59 in `timeZone`. `dueAt` may be null. */
export const resolveDueAt = (dueAt, {at, timeZone}) =>
  dueAt && Date.parse(dueAt) > at
    ? dueAt
    : getEndOfDay(getLocalMoment(at, timeZone).add(1, 'second'));

export const defineDueAt = () =>
  string().test(
    'isFuture',
    i18n.t('errors.loan_due_in_past'),
    dueAt => !isPast(dueAt),
  );
