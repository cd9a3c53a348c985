/** A booking is one or more loan requests, each for one asset, with the same `bookingId`, borrower and period. */
import {array, object, string} from 'yup';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {formatDate, formatTime, getDayOffset, isPast} from '@utils/dates';
import {defineOptionalText, defineRequiredChoice} from '@utils/validation';
import {isSamePeriod, listOverlappingPeriods} from './bookedPeriods';
import {defineDueAt} from './loanDueDates';
import {getRequestState} from './loanRules';

// The server enforces the same limits.
const MAX_BOOKING_ASSET_COUNT = 50;
const HANDOVER_GRACE_PERIOD_MS = 15 * 60 * 1000;

/** A null `startAt` means now. */
export const REQUEST_SCHEMA = object({
  assetIds: array()
    .min(1, i18n.t('lend.assetsRequired'))
    .max(
      MAX_BOOKING_ASSET_COUNT,
      i18n.t('booking.tooManyAssets', {count: MAX_BOOKING_ASSET_COUNT}),
    ),
  startAt: string().nullable(),
  dueAt: defineDueAt().test(
    'isAfterStart',
    i18n.t('errors.loan_due_before_start'),
    (dueAt, {parent: {startAt}}) =>
      !startAt || Date.parse(dueAt) > Date.parse(startAt),
  ),
  note: defineOptionalText(MAX_TEXT_LENGTH),
});

export const BOOKING_SCHEMA = REQUEST_SCHEMA.shape({
  borrowerUserId: defineRequiredChoice(),
});

/** Staff may collect from the start of the booking's first day at the site. */
export const isCollectable = (loanRequest, timeZone) =>
  getRequestState(loanRequest) === 'approved' &&
  getDayOffset(loanRequest.startAt, timeZone) <= 0;

/** True for an approved request that expired so recently that a handover in progress can still be finished. */
export const isInGracePeriod = loanRequest =>
  loanRequest.status === 'approved' &&
  isPast(loanRequest.dueAt) &&
  getCurrentTime() - Date.parse(loanRequest.dueAt) <= HANDOVER_GRACE_PERIOD_MS;

const formatInstant = (instant, timeZone) =>
  `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;

/** "Thu 14 Jan, 07:00 to 17:00", with the second date if it differs. */
export const formatPeriod = ({startAt, dueAt}, timeZone) => {
  const isOneDay =
    formatDate(startAt, timeZone) === formatDate(dueAt, timeZone);
  return i18n.t('booking.period', {
    start: formatInstant(startAt, timeZone),
    end: (isOneDay ? formatTime : formatInstant)(dueAt, timeZone),
  });
};

const getStartMs = ({startAt}, nowMs) =>
  startAt ? Math.max(nowMs, Date.parse(startAt)) : nowMs;

/** Returns why another booking refuses one of `asset` for `period`, or undefined if none does. */
export const describeReservation = (
  asset,
  {period, ownPeriods, nowMs, timeZone},
) => {
  const [bookedPeriod] = listOverlappingPeriods(asset, {
    at: getStartMs(period, nowMs),
    until: Date.parse(period.dueAt),
    ownPeriods,
  });
  return (
    bookedPeriod &&
    i18n.t('booking.reserved', {
      tag: asset.assetTag,
      period: formatPeriod(bookedPeriod, timeZone),
    })
  );
};

/** Returns why an open loan may keep `asset` out at the start of `period`, or undefined. It refuses no booking. */
export const describeLoanOverlap = (
  {assetTag, loanDueAt},
  {period, nowMs, timeZone},
) => {
  if (!loanDueAt) {
    return undefined;
  }
  const isOverdue = Date.parse(loanDueAt) < nowMs;
  return isOverdue || Date.parse(loanDueAt) > getStartMs(period, nowMs)
    ? i18n.t(isOverdue ? 'booking.overdue' : 'booking.onLoan', {
        tag: assetTag,
        when: formatInstant(loanDueAt, timeZone),
      })
    : undefined;
};

/**
 * Returns the open loan and the remaining bookings of `asset`, earliest first.
 * `record` is the loan or request, which Staff have only if it is their own.
 * @returns {{kind: 'loan' | 'overdue' | 'booking', startAt?: string, dueAt: string, record?: object}[]}
 */
export const listAllocations = (asset, {loans, loanRequests, at}) => {
  const bookings = listOverlappingPeriods(asset, {at, until: Infinity}).map(
    period => ({
      ...period,
      kind: 'booking',
      record: loanRequests.find(
        loanRequest =>
          loanRequest.status === 'approved' &&
          isSamePeriod(loanRequest, period),
      ),
    }),
  );
  if (!asset.loanDueAt) {
    return bookings;
  }
  const [loan] = loans;
  const kind = Date.parse(asset.loanDueAt) < at ? 'overdue' : 'loan';
  return [
    {kind, startAt: loan?.outAt, dueAt: asset.loanDueAt, record: loan},
    ...bookings,
  ];
};

/** Returns the part of a timeline that `allocation` covers, as fractions of its width, or null if there is none. */
export const getAllocationSpan = (
  {kind, startAt, dueAt},
  {startMs, endMs, nowMs},
) => {
  const getFraction = instantMs =>
    Math.min(1, Math.max(0, (instantMs - startMs) / (endMs - startMs)));
  const start = startAt ? getFraction(Date.parse(startAt)) : 0;
  const end = getFraction(kind === 'overdue' ? nowMs : Date.parse(dueAt));
  return end > start ? {start, end} : null;
};
