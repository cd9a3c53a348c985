import {
  describeLoanOverlap,
  formatPeriod,
  getAllocationSpan,
  isCollectable,
  isInGracePeriod,
  listAllocations,
} from '@domain/bookings';
import {buildLendEntries, buildLendItem} from '@domain/lendDraft';
import {applyOverlays} from '@domain/overlays';
import {listRestrictions} from '@domain/restrictions';
import ruleCases from '../rule-cases.json';
import {buildAsset, NOW_MS} from './assetExamples';

const TIME_ZONE = 'Europe/London';
const MONDAY = {startAt: '2027-01-11T07:00:00Z', dueAt: '2027-01-11T17:00:00Z'};
const TUESDAY = {
  startAt: '2027-01-12T07:00:00Z',
  dueAt: '2027-01-12T17:00:00Z',
};
const SIGNATURE = {key: 'signature', pointCount: 40};

const buildItem = options =>
  buildLendItem(buildAsset({bookedPeriods: [MONDAY, TUESDAY]}), {
    condition: {score: 4, photoKeys: []},
    issues: [],
    at: NOW_MS,
    intendedLoan: {until: Date.parse(TUESDAY.dueAt), ownPeriods: []},
    ...options,
  });

const buildEntry = (item, dueAt = TUESDAY.dueAt) =>
  buildLendEntries(
    [item],
    {borrowerUserId: 'sam', dueAt, timeZone: TIME_ZONE},
    SIGNATURE,
  )[0];

beforeEach(() => jest.useFakeTimers({now: NOW_MS}));

test.each(ruleCases.reservations)(
  'shared case: $name',
  ({bookedPeriods, ownPeriods, at, until, expectedIsReserved}) => {
    const restrictions = listRestrictions(buildAsset({bookedPeriods}), {
      at: Date.parse(at),
      intendedLoan: {until: Date.parse(until), ownPeriods},
    });

    expect(restrictions.some(({code}) => code === 'reserved')).toBe(
      expectedIsReserved,
    );
  },
);

test('an override of every overlapping booking is sent with the loan', () => {
  const item = buildItem({overriddenPeriods: [MONDAY, TUESDAY]});

  expect(buildEntry(item).body.overrideReservation).toBe(true);
});

test('an override does not cover a booking that was made after it', () => {
  expect(buildItem({overriddenPeriods: [MONDAY]}).isOverridden).toBe(false);
});

test('an unsent collection frees its own booked period only', () => {
  const item = buildItem({
    loanRequest: {...MONDAY, id: 'request', assetId: 'saw'},
  });
  const overlays = buildEntry(item).overlays.filter(
    ({entity}) => entity === 'asset',
  );

  expect(applyOverlays(item.asset, overlays).bookedPeriods).toEqual([TUESDAY]);
});

test('a due time that passed during the handover becomes the end of the day', () => {
  expect(buildEntry(buildItem(), '2027-01-08T08:59:00Z').body.dueAt).toBe(
    '2027-01-08T23:59:59.000Z',
  );
});

test.each([
  ['2027-01-08T15:00:00Z', true],
  ['2027-01-09T00:00:00Z', false],
])('whether Staff can collect a booking from %s is %s', (startAt, expected) => {
  const loanRequest = {status: 'approved', startAt, dueAt: MONDAY.dueAt};

  expect(isCollectable(loanRequest, TIME_ZONE)).toBe(expected);
});

test.each([
  [MONDAY, 'Mon 11 Jan, 07:00 to 17:00'],
  [{...MONDAY, dueAt: TUESDAY.dueAt}, 'Mon 11 Jan, 07:00 to Tue 12 Jan, 17:00'],
])('%j is formatted as "%s"', (period, expectedText) => {
  expect(formatPeriod(period, TIME_ZONE)).toBe(expectedText);
});

test.each([
  ['2027-01-07T17:00:00Z', expect.stringContaining('was due back')],
  ['2027-01-11T07:00:00Z', undefined],
  ['2027-01-11T08:00:00Z', expect.stringContaining('is on loan until')],
])(
  'a loan due at %s is noted only if it may overlap Monday',
  (loanDueAt, expectedText) => {
    const context = {period: MONDAY, nowMs: NOW_MS, timeZone: TIME_ZONE};

    expect(describeLoanOverlap(buildAsset({loanDueAt}), context)).toEqual(
      expectedText,
    );
  },
);

test('an allocation has a record only if the device holds its request', () => {
  const asset = buildAsset({bookedPeriods: [MONDAY, TUESDAY]});
  const loanRequests = [{...TUESDAY, id: 'own', status: 'approved'}];

  const allocations = listAllocations(asset, {
    loans: [],
    loanRequests,
    at: NOW_MS,
  });

  expect(allocations.map(({record}) => record?.id)).toEqual([undefined, 'own']);
});

test.each([
  [
    {kind: 'booking', startAt: '2027-01-08T12:00:00Z', dueAt: MONDAY.dueAt},
    {start: 0.5, end: 1},
  ],
  [
    {kind: 'overdue', dueAt: '2027-01-07T17:00:00Z'},
    {start: 0, end: 0.375},
  ],
  [{kind: 'booking', ...MONDAY}, null],
])('on a timeline of today, %j spans %j', (allocation, expectedSpan) => {
  const startMs = Date.parse('2027-01-08T00:00:00Z');
  const endMs = Date.parse('2027-01-09T00:00:00Z');

  expect(
    getAllocationSpan(allocation, {startMs, endMs, nowMs: NOW_MS}),
  ).toEqual(expectedSpan);
});

test.each([
  {status: 'approved', elapsedMinutes: -1, expected: false},
  {status: 'approved', elapsedMinutes: 15, expected: true},
  {status: 'approved', elapsedMinutes: 16, expected: false},
  {status: 'requested', elapsedMinutes: 1, expected: false},
])(
  'isInGracePeriod is $expected for the status $status, $elapsedMinutes minutes after dueAt',
  ({status, elapsedMinutes, expected}) => {
    const dueAt = new Date(NOW_MS - elapsedMinutes * 60000).toISOString();

    expect(isInGracePeriod({status, dueAt})).toBe(expected);
  },
);
