import {createAlertScheduler} from '@sync/alerts/alertScheduler';
import {restoreClockState} from '@utils/clock';
import {
  createDatabase,
  HOUR_MS,
  storeRecords,
  storeTombstone,
  USER,
} from '../assignments/support';
import {createFakeSystemNotifications} from '../fakes/systemNotifications';

const DUE_AT_MS = Date.parse('2030-06-14T08:00:00Z');
const OVERDUE_PUSH = {
  deduplicationKey: 'check:overdue:1907654400',
  kind: 'overdue',
  title: 'Check overdue: Circular saw',
  body: 'PT-008 · Due Fri 14 Jun, 09:00',
  refEntity: 'assignment',
  refId: 'check',
  refCount: 1,
};

let system;

const setClock = nowMs => jest.spyOn(Date, 'now').mockReturnValue(nowMs);

const startScheduler = async assignments => {
  const database = await createDatabase(assignments);
  const scheduler = createAlertScheduler({
    database,
    systemNotifications: system,
  });
  await scheduler.updateAlerts();
  return {database, ...scheduler};
};

const buildItems = (count, buildItem) =>
  Array.from({length: count}, (_item, index) => buildItem(index));

beforeEach(() => {
  system = createFakeSystemNotifications();
  setClock(DUE_AT_MS - 48 * HOUR_MS);
});

afterEach(() => {
  jest.restoreAllMocks();
  restoreClockState(null);
});

test('a check has a reminder a day before it is due and another when it is due', async () => {
  await startScheduler([{remindAt: '2030-06-13T08:00:00Z'}]);

  expect(system.listScheduled()).toMatchObject([
    {title: 'Check due soon: Circular saw', showAtMs: DUE_AT_MS - 24 * HOUR_MS},
    {title: OVERDUE_PUSH.title, body: OVERDUE_PUSH.body, showAtMs: DUE_AT_MS},
  ]);
});

test('a reminder moves when the device clock is found to be an hour slow', async () => {
  const {updateAlerts} = await startScheduler([{}]);
  restoreClockState({
    offsetMs: HOUR_MS,
    deviceTimeMs: Date.now(),
    serverTimeMs: Date.now() + HOUR_MS,
  });

  await updateAlerts();

  expect(system.listScheduled()).toMatchObject([
    {showAtMs: DUE_AT_MS - HOUR_MS},
  ]);
});

test('a colleague’s check has no reminder', async () => {
  await startScheduler([{assigneeUserId: 'megan'}]);

  expect(system.listScheduled()).toEqual([]);
});

test('only the nearest 60 reminders are scheduled', async () => {
  await startScheduler(
    buildItems(100, index => ({
      id: `check-${index}`,
      dueAt: new Date(DUE_AT_MS + index * HOUR_MS).toISOString(),
    })),
  );

  expect(system.listScheduled().map(({showAtMs}) => showAtMs)).toEqual(
    buildItems(60, index => DUE_AT_MS + index * HOUR_MS),
  );
});

test('four reminders at one time are one summary', async () => {
  await startScheduler(buildItems(4, index => ({id: `check-${index}`})));

  expect(system.listScheduled()).toMatchObject([{title: '4 checks overdue'}]);
});

test.each([
  [3, 3],
  [4, 1],
])(
  'a push of %i notifications displays %i',
  async (pushedCount, expectedCount) => {
    const {showPush} = await startScheduler([]);

    await showPush({
      notifications: buildItems(pushedCount, index => ({
        ...OVERDUE_PUSH,
        deduplicationKey: `key-${index}`,
      })),
    });

    expect(system.listDisplayed()).toHaveLength(expectedCount);
  },
);

test('planning again schedules no duplicate', async () => {
  const {updateAlerts} = await startScheduler([{}]);
  const scheduleNotification = jest.spyOn(system, 'scheduleNotification');

  await updateAlerts();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('a restart sets each alarm again, since a force-stop cancels alarms that stay listed', async () => {
  const {database} = await startScheduler([{}]);
  const scheduleNotification = jest.spyOn(system, 'scheduleNotification');

  await createAlertScheduler({
    database,
    systemNotifications: system,
  }).updateAlerts();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

test('the reminder of a check that is done is cancelled', async () => {
  const {database, updateAlerts} = await startScheduler([{}]);
  await storeTombstone(database, 'assignment', 'check');

  await updateAlerts();

  expect(system.listScheduled()).toEqual([]);
});

test('the reminder of a muted kind is cancelled', async () => {
  const {database, updateAlerts} = await startScheduler([{}]);
  await storeRecords(database, 'notificationSettings', [
    {id: USER.id, mutedKinds: ['overdue']},
  ]);

  await updateAlerts();

  expect(system.listScheduled()).toEqual([]);
});

test('after a restart, a push does not repeat a reminder that fired locally', async () => {
  const {database} = await startScheduler([{}]);
  setClock(DUE_AT_MS + HOUR_MS);

  await createAlertScheduler({database, systemNotifications: system}).showPush({
    notifications: [OVERDUE_PUSH],
  });

  expect(system.listDisplayed()).toHaveLength(1);
});

test('a push that precedes its local reminder replaces it', async () => {
  const {showPush, updateAlerts} = await startScheduler([{}]);
  setClock(DUE_AT_MS - 60000);

  await showPush({notifications: [OVERDUE_PUSH]});
  await updateAlerts();

  setClock(DUE_AT_MS + HOUR_MS);
  expect(system.listDisplayed()).toHaveLength(1);
});

test('the reminders of a previous user are cancelled', async () => {
  await system.scheduleNotification(
    {id: 'other', data: {userId: 'megan'}},
    DUE_AT_MS,
  );

  await startScheduler([]);

  expect(system.listScheduled()).toEqual([]);
});

test('nothing is scheduled after the alerts are cleared', async () => {
  const {clearAlerts, updateAlerts} = await startScheduler([{}]);

  await Promise.all([clearAlerts(), updateAlerts()]);

  expect(system.listScheduled()).toEqual([]);
});

describe('a pulled notification', () => {
  const WARNING = {
    id: 'warning',
    deduplicationKey: 'loan:unsafe:fault',
    kind: 'loan_due',
    title: 'Do not use Circular saw',
    refEntity: 'loan',
    refId: 'loan',
    refCount: 1,
    isUrgent: true,
    readAt: null,
  };

  const pullNotification = async (scheduler, notification) => {
    await storeRecords(scheduler.database, 'notification', [notification]);
    await scheduler.updateAlerts();
  };

  test('is shown if it is a warning whose push was missed', async () => {
    await pullNotification(await startScheduler([]), WARNING);

    expect(system.listDisplayed()).toMatchObject([{title: WARNING.title}]);
  });

  test('is not shown again after its push', async () => {
    const scheduler = await startScheduler([]);
    await scheduler.showPush({notifications: [WARNING]});
    await system.cancelNotification(WARNING.deduplicationKey);

    await pullNotification(scheduler, WARNING);

    expect(system.listDisplayed()).toEqual([]);
  });

  test.each([{isUrgent: false}, {readAt: '2030-06-12T07:00:00Z'}])(
    'is not shown with %j',
    async changes => {
      await pullNotification(await startScheduler([]), {
        ...WARNING,
        ...changes,
      });

      expect(system.listDisplayed()).toEqual([]);
    },
  );
});
