import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {deleteDraft, getDraft, saveDraft} from '@sync/drafts';
import {listFindings} from '@sync/queries/drafts';
import {getRecord} from '@sync/queries/records';
import {createEnvironment} from '../session/support';
import {BLOCKING_DRAFTS, buildIssueDraft, ISSUE_KEY} from './draftExamples';

jest.mock('@session/passwordHash');

const ISSUE_DRAFT = buildIssueDraft('critical');

let environment;
let app;

const getSyncEngine = () => app.sessionManager.getActiveAccount().syncEngine;
const getDatabase = () => getSyncEngine().database;

const getAssetStatus = async () =>
  (await getRecord(getDatabase(), 'asset', 'saw')).status;

const switchUser = async userId => {
  await app.sessionManager.endSession();
  await app.signInUser(userId);
  await getSyncEngine().pullChanges();
};

const reportForeignDraft = async () => {
  await app.sessionManager.reportForeignDraft({
    authorId: 'sam',
    draftKey: ISSUE_KEY,
  });
  await yieldToEventLoop();
};

beforeEach(async () => {
  environment = createEnvironment();
  app = await environment.launchApp();
  await switchUser('sam');
});

afterEach(() => environment.stopApp());

test.each(BLOCKING_DRAFTS)(
  "a signed-out user's %s draft blocks its asset for the next user after a restart",
  async (_kind, key, draft) => {
    await saveDraft(getDatabase(), key, draft);
    await app.sessionManager.endSession();
    app = await environment.launchApp();

    await switchUser('priya');

    expect(await getAssetStatus()).toBe('out_of_service');
  },
);

describe("another user's draft", () => {
  beforeEach(async () => {
    await saveDraft(getDatabase(), ISSUE_KEY, ISSUE_DRAFT);
    await switchUser('priya');
  });

  test('is listed with its reason', async () => {
    expect(await listFindings(getDatabase())).toEqual([
      {
        authorId: 'sam',
        draftKey: ISSUE_KEY,
        assetId: 'saw',
        reason: 'Blade cracked',
        savedAtMs: expect.any(Number),
      },
    ]);
  });

  test('stops blocking when its author discards it', async () => {
    await switchUser('sam');
    await deleteDraft(getDatabase(), ISSUE_KEY);

    await switchUser('priya');

    expect(await getAssetStatus()).toBe('available');
  });

  test("is reported as a critical issue in the signed-in user's name", async () => {
    await reportForeignDraft();

    expect(
      environment.server.requests.filter(({url}) => url === '/issues'),
    ).toMatchObject([
      {
        token: 'access-priya',
        body: {
          assetId: 'saw',
          severity: 'critical',
          description:
            'Blade cracked\nFound by an earlier user of this device, who did not finish recording it.',
        },
      },
    ]);
  });

  test('blocks a third user while its report is unsent', async () => {
    environment.server.acceptsRecords = false;
    await reportForeignDraft();

    await switchUser('megan');

    expect(await getAssetStatus()).toBe('out_of_service');
  });

  test.each(['priya', 'megan', 'sam'])(
    "gives way to the server's status for %s once its report is sent",
    async userId => {
      await reportForeignDraft();

      await switchUser(userId);

      expect(await getAssetStatus()).toBe('available');
    },
  );

  test('stays with its author after it is reported', async () => {
    await reportForeignDraft();

    await switchUser('sam');

    expect(await getDraft(getDatabase(), ISSUE_KEY)).toEqual(ISSUE_DRAFT);
  });

  test('blocks again when its author edits it after the report', async () => {
    await reportForeignDraft();
    await switchUser('sam');

    await saveDraft(getDatabase(), ISSUE_KEY, ISSUE_DRAFT);

    expect(await getAssetStatus()).toBe('out_of_service');
  });
});
