import {startRuntime} from '@redux/Store/startRuntime';
import {buildAssignment, USER} from '../assignments/support';
import {createEnvironment} from '../session/support';

jest.mock('@session/passwordHash');

const DUE_AT = '2099-06-14T08:00:00Z';
const WARNING = {
  id: 'warning',
  deduplicationKey: 'loan:unsafe',
  kind: 'loan_due',
  title: 'Stop using Saw',
  body: 'It has failed a check.',
  refEntity: 'loan',
  refId: 'loan',
  refCount: 1,
  isUrgent: true,
  readAt: null,
};

let environment;
let app;

const launchApp = async () => {
  app = await environment.launchApp({createAppRuntime: startRuntime});
};

const setServerRecord = (scope, entity, record) => {
  environment.server.changes = [{scope, entity, id: record.id, record}];
};

const setAssignmentStatus = status =>
  setServerRecord(
    'work:user:sam',
    'assignment',
    buildAssignment({dueAt: DUE_AT, status}),
  );

const runBackgroundTask = () => {
  const [runTask] =
    app.platformServices.backgroundTask.registerTask.mock.lastCall;
  return runTask();
};

const listScheduled = () =>
  app.platformServices.systemNotifications.listScheduled();

beforeEach(async () => {
  environment = createEnvironment();
  environment.server.users = [{...USER, role: 'staff', active: true}];
  await launchApp();
  await app.signInUser('sam');
  setAssignmentStatus('pending');
});

afterEach(() => environment.stopApp());

test.each(['off', 'on'])(
  'with the lock %s, a run schedules the reminder of a new check',
  async lockSetting => {
    await app.sessionManager.saveLockSetting(lockSetting);
    await launchApp();

    await runBackgroundTask();

    expect(listScheduled()).toMatchObject([{title: 'Check overdue: Saw'}]);
  },
);

test('a run cancels the reminder of a check that a colleague has done', async () => {
  await runBackgroundTask();
  setAssignmentStatus('done');

  await runBackgroundTask();

  expect(listScheduled()).toEqual([]);
});

test('a run shows an urgent notification that it has pulled', async () => {
  setServerRecord('personal:sam', 'notification', WARNING);

  await runBackgroundTask();

  expect(
    app.platformServices.systemNotifications.listDisplayed(),
  ).toMatchObject([{title: WARNING.title}]);
});

test('a run on a shared device schedules no reminder', async () => {
  await app.sessionManager.enableSharedMode();

  await runBackgroundTask();

  expect(listScheduled()).toEqual([]);
});
