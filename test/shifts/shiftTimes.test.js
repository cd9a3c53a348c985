import {
  findTodayShift,
  formatShiftLength,
  formatShiftTimes,
  moveShiftStart,
} from '@screens/MainStack/Shifts/shiftTimes';
import {
  buildCoverageBlocks,
  buildShiftBlocks,
} from '@screens/MainStack/Shifts/weekBlocks';
import {formatWeek, listWeekDays} from '@screens/MainStack/Shifts/weeks';

const timeZone = 'Europe/London';
const SITES_BY_ID = {leeds: {timeZone}};

const buildShift = (start, end, userId = 'sam') => ({
  start,
  end,
  userId,
  siteId: 'leeds',
  timeZone,
});

const SPRING_NIGHT = buildShift('2027-03-27T22:00:00Z', '2027-03-28T05:00:00Z');
const AUTUMN_NIGHT = buildShift('2027-10-30T21:00:00Z', '2027-10-31T06:00:00Z');

describe.each([
  ['spring', SPRING_NIGHT, '7 h', ['2027-03-27', '2027-03-28']],
  ['autumn', AUTUMN_NIGHT, '9 h', ['2027-10-30', '2027-10-31']],
])(
  'a night shift over the %s clock change',
  (_season, shift, expectedLength, [saturday, sunday]) => {
    test('shows the site’s wall-clock times', () => {
      expect(formatShiftTimes(shift, timeZone)).toBe('22:00–06:00');
    });

    test('shows the elapsed length', () => {
      expect(formatShiftLength(shift)).toBe(expectedLength);
    });

    test('is split at midnight on the week grid', () => {
      expect(buildShiftBlocks([shift], listWeekDays(sunday))).toMatchObject([
        {day: saturday, startHour: 22, endHour: 24},
        {day: sunday, startHour: 0, endHour: 6},
      ]);
    });

    test('results from moving an ordinary night shift to that day', () => {
      const ordinaryNight = buildShift(
        '2027-01-08T22:00:00Z',
        '2027-01-09T06:00:00Z',
      );

      expect(
        formatShiftTimes(
          moveShiftStart(ordinaryNight, shift.start, timeZone),
          timeZone,
        ),
      ).toBe('22:00–06:00');
    });
  },
);

test('fifty people on the same hours make one block', () => {
  const shifts = Array.from({length: 50}, (_, index) =>
    buildShift('2027-01-08T08:00:00Z', '2027-01-08T16:00:00Z', `user-${index}`),
  );

  expect(buildCoverageBlocks(shifts, listWeekDays('2027-01-08'))).toEqual([
    {day: '2027-01-08', startHour: 8, endHour: 16, personCount: 50},
  ]);
});

test.each([
  ['2027-01-08', '4 – 10 Jan 2027'],
  ['2027-01-01', '28 Dec – 3 Jan 2027'],
])('the week of %s is formatted as %s', (day, expected) => {
  expect(formatWeek(listWeekDays(day))).toBe(expected);
});

describe('findTodayShift', () => {
  const night = buildShift('2027-07-07T21:00:00Z', '2027-07-08T05:00:00Z');
  const evening = buildShift('2027-07-08T16:00:00Z', '2027-07-08T20:00:00Z');

  test.each([
    ['the night shift still in progress', '2027-07-08T02:00:00Z', night],
    ['the next shift of the day', '2027-07-08T09:00:00Z', evening],
    ['the finished shift until midnight', '2027-07-08T22:30:00Z', evening],
    ['nothing after midnight at the site', '2027-07-08T23:30:00Z', undefined],
  ])('returns %s', (_name, now, expectedShift) => {
    expect(findTodayShift([night, evening], SITES_BY_ID, Date.parse(now))).toBe(
      expectedShift,
    );
  });

  test('at 23:30 returns a shift that starts at 00:00', () => {
    const midnight = buildShift('2027-07-08T23:00:00Z', '2027-07-09T07:00:00Z');

    expect(
      findTodayShift(
        [evening, midnight],
        SITES_BY_ID,
        Date.parse('2027-07-08T22:30:00Z'),
      ),
    ).toBe(midnight);
  });
});
