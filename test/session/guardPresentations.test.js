import {launchSharedApp, unlockWithPin} from './sharedSupport';
import {guardPresentations} from '@session/guardPresentations';
import {createEnvironment} from './support';

let environment;

afterEach(() => environment.stopApp());

test.each([
  ['sam', 1],
  ['priya', 0],
])(
  "sam's export finishes behind the lock; when %s unlocks it is shared %i times",
  async (userId, expectedCallCount) => {
    environment = createEnvironment();
    const app = await launchSharedApp(environment);
    await unlockWithPin(app, 'sam');
    app.sessionManager.lockSession();
    const sharing = guardPresentations(app, 'sam').shareSheet.shareFile({});

    await unlockWithPin(app, userId);

    await sharing;
    expect(app.platformServices.shareSheet.shareFile).toHaveBeenCalledTimes(
      expectedCallCount,
    );
  },
);

test.each(['documentViewer', 'shareSheet'])(
  'the guarded %s has every method of the service',
  async serviceName => {
    environment = createEnvironment();
    const app = await launchSharedApp(environment);

    const guardedService = guardPresentations(app, 'sam')[serviceName];

    expect(Object.keys(guardedService).sort()).toEqual(
      Object.keys(app.platformServices[serviceName]).sort(),
    );
  },
);
