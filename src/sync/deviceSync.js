import {coalesceCalls} from '@utils/coalesceCalls';
import {escalateDraft, escalateFailures} from './fallbackIssues';
import {copyForeignBlocks} from './foreignBlocks';
import {openSyncEngine} from './syncEngine';

/** Opens the sync engine of each user of this device, and runs the work that spans users. */
export const createDeviceSync = ({platformServices, getActiveUserId}) => {
  const accountsByUserId = new Map();
  const getEngine = userId => accountsByUserId.get(userId)?.syncEngine;
  const listOtherAccounts = userId =>
    [...accountsByUserId.values()].filter(account => account.userId !== userId);

  const copyBlockOverlays = (userId, options) =>
    copyForeignBlocks(
      getEngine(userId).database,
      listOtherAccounts(userId).map(({syncEngine}) => syncEngine.database),
      options,
    );

  // An account without tokens cannot send its failures. An escalation that fails is repeated after the next pull.
  const escalateUnsendableFailures = coalesceCalls(async () => {
    const reporterEngine = getEngine(getActiveUserId());
    if (!reporterEngine) {
      return;
    }
    await Promise.allSettled(
      listOtherAccounts(getActiveUserId())
        .filter(author => !author.credentials.getValue())
        .map(author =>
          escalateFailures(author.syncEngine.database, reporterEngine),
        ),
    );
  });

  return {
    copyBlockOverlays,
    escalateUnsendableFailures,

    async openEngine({userId, credentials, httpClient}) {
      const syncEngine = await openSyncEngine({
        userId,
        httpClient,
        platformServices,
      });
      accountsByUserId.set(userId, {userId, credentials, syncEngine});
      syncEngine.subscribeToPages(escalateUnsendableFailures);
      syncEngine.database.subscribeToChanges(() => {
        const activeUserId = getActiveUserId();
        if (activeUserId !== userId && getEngine(activeUserId)) {
          // If the copy fails, the earlier blocks stay applied, which is the safe state.
          copyBlockOverlays(activeUserId).catch(() => {});
        }
      });
      return syncEngine;
    },

    /** Reports, as the signed-in user, the findings in a draft that the user with `authorId` left on this device. */
    reportForeignDraft: ({authorId, draftKey}) =>
      escalateDraft(
        getEngine(authorId).database,
        draftKey,
        getEngine(getActiveUserId()),
      ),

    stopEngines: () =>
      accountsByUserId.forEach(({syncEngine}) => syncEngine.stopEngine()),
  };
};
