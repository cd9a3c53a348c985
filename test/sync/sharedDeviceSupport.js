import {createAnonymousClient} from '@api/httpClient';
import {createSession} from '@api/sessionRequests';
import {buildLendEntries} from '@domain/lendDraft';
import {buildReturnEntry} from '@domain/returnDraft';
import {openAccount} from '@session/account';
import {loadStoredValue} from '@session/storedValue';
import {createDeviceSync} from '@sync/deviceSync';
import {getRecord} from '@sync/queries/records';
import {createFakePlatformServices} from '../fakes/platformServices';
import {ASSET, createEnvironment, PASSWORD} from '../session/support';
import {advanceTime} from './support';

export const SUPERVISOR_SCOPE = 'work:organisation:aire-plant';

const CONDITION = {score: 4, aiScore: null, notes: '', photoKeys: []};
const SIGNATURE = {key: 'signature', pointCount: 40};

export const buildLoanEntry = borrowerUserId =>
  buildLendEntries(
    [{asset: ASSET, condition: CONDITION}],
    {borrowerUserId, issuedBy: 'priya', dueAt: '2099-01-01T17:00:00Z'},
    SIGNATURE,
  )[0];

export const buildLoanReturnEntry = loanId =>
  buildReturnEntry(
    {id: loanId, assetId: ASSET.id, condition: CONDITION},
    {signature: SIGNATURE, assetLoans: []},
  );

export const buildChange = (scope, entity, record) => ({
  scope,
  entity,
  id: record.id,
  record,
});

/**
 * A device on fake timers whose users are all enrolled and have pulled once: priya, a Supervisor, and sam and
 * megan, Staff of the team `crew`. Nobody is active.
 */
export const startSharedDevice = async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const {server, device: storage} = createEnvironment();
  server.profilesById = {
    priya: {role: 'supervisor'},
    sam: {teamIds: ['crew']},
    megan: {teamIds: ['crew']},
  };
  const platformServices = createFakePlatformServices(storage);
  const anonymousClient = createAnonymousClient({
    apiUrl: 'http://server.test',
    httpAdapter: server.httpAdapter,
  });
  const engines = {};
  let deviceSync = null;

  const launchApp = () => {
    deviceSync?.stopEngines();
    deviceSync = createDeviceSync({
      platformServices,
      getActiveUserId: () => null,
      isEnrolled: () => true,
    });
  };

  const signInUser = async userId => {
    const credentials = await loadStoredValue(
      platformServices.credentialStore,
      `session.${userId}`,
    );
    await credentials.updateValue(
      await createSession(anonymousClient, {userId, password: PASSWORD}),
    );
    const {syncEngine} = await openAccount({
      userId,
      credentials,
      anonymousClient,
      deviceSync,
      onSessionEnded: deviceSync.escalateUnsendableFailures,
    });
    engines[userId] = syncEngine;
    await advanceTime();
  };

  launchApp();
  for (const userId of Object.keys(server.profilesById)) {
    await signInUser(userId);
  }
  await deviceSync.pullAccounts();
  server.requests.length = 0;

  return {
    engines,
    launchApp,
    platformServices,
    server,
    signInUser,
    getDeviceSync: () => deviceSync,
    synchroniseDevice: () => deviceSync.synchroniseDevice(),
    getRecord: (userId, entity, id) =>
      getRecord(engines[userId].database, entity, id),
    listRequests: url => server.requests.filter(request => request.url === url),

    async submitOffline(userId, entry) {
      server.isOnline = false;
      await engines[userId].outbox.submitEntries([entry]);
      await advanceTime();
      server.isOnline = true;
    },
  };
};
