import {addInterval, renewSchedule} from '@domain/schedules';
import {ASSET, SCHEDULE} from '../assignments/support';
import ruleCases from '../rule-cases.json';

const PASS = {
  templateId: 'tools',
  startedAt: '2030-06-13T08:55:00.000Z',
  submittedAt: '2030-06-13T09:00:00.000Z',
  timeZone: 'Europe/London',
};

test.each(ruleCases.intervals)(
  'interval: $name',
  ({start, timeZone, expectedEnd, ...interval}) => {
    expect(new Date(addInterval(start, interval, timeZone))).toEqual(
      new Date(expectedEnd),
    );
  },
);

test.each(['first_check', 'rescheduled', 'lapsed', 'reinspection'])(
  'a pass renews a schedule whose dueReason is %s',
  dueReason => {
    const asset = {...ASSET, schedules: [{...SCHEDULE, dueReason}]};

    expect(renewSchedule(asset, PASS).schedules).toMatchObject([
      {
        lastPassedAt: '2030-06-13T09:00:00.000Z',
        nextDueAt: '2030-06-20T09:00:00.000Z',
        dueReason: 'interval',
      },
    ]);
  },
);

test('a pass with another template renews nothing', () => {
  expect(renewSchedule(ASSET, {...PASS, templateId: 'spot'}).schedules).toEqual(
    [SCHEDULE],
  );
});

test('a pass that was started before the repair renews nothing', () => {
  const asset = {...ASSET, returnedToServiceAt: '2030-06-13T08:58:00Z'};

  expect(renewSchedule(asset, PASS).schedules).toEqual([SCHEDULE]);
});

test('a pass that is older than the last one renews nothing', () => {
  const schedules = [{...SCHEDULE, lastPassedAt: '2030-06-13T10:00:00Z'}];

  expect(renewSchedule({...ASSET, schedules}, PASS).schedules).toEqual(
    schedules,
  );
});

test('the interval of a pass that took over 12 hours runs from its start', () => {
  const pass = {...PASS, startedAt: '2030-06-10T09:00:00.000Z'};

  expect(renewSchedule(ASSET, pass).nextDueAt).toBe('2030-06-17T09:00:00.000Z');
});
