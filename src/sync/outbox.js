import {
  discardEntry,
  getOutboxEntry,
  insertEntries,
  requeueEntry,
} from './outboxStore';

const RESPONSE_TIMEOUT_MS = 5000;

/** Queues the field records that one user submits. `sender` is the device's: see outboxSender.js. */
export const createOutbox = ({database, delivery, uploader, sender}) => {
  const getResponse = async ({id}) => {
    const entry = await getOutboxEntry(database, id);
    const refusal = delivery.getFinalRefusal(id);
    return refusal
      ? {...entry, state: 'refused', errorCode: refusal.errorCode}
      : entry;
  };

  const waitForResponses = async entries => {
    let timeoutId;
    await Promise.race([
      sender.sendRecords(),
      new Promise(resolve => {
        timeoutId = setTimeout(resolve, RESPONSE_TIMEOUT_MS);
      }),
    ]);
    clearTimeout(timeoutId);
    entries.forEach(({id}) => delivery.stopWaiting(id));
    // Waits for the commit of a response that arrived just before the timeout.
    await database.waitForWrites();
    return Promise.all(entries.map(getResponse));
  };

  return {
    sendPendingItems: sender.sendPendingItems,
    uploadMedia: uploader.uploadKeys,
    discardEntry: id => discardEntry(database, id),

    /**
     * Resolves once the entries are stored on the device. `responses` then resolves to the
     * entries with their `state` when the server has answered, or after at most 5 s.
     *
     * @param {import('./outboxStore').NewOutboxEntry[]} entries
     * @param {string} [options.draftKey] the draft to delete in the same transaction
     * @param {object} [options.remainingDraft] stored under `draftKey` in place of that deletion
     * @param {object[]} [options.unawaitedEntries] stored in the same transaction, and absent from `responses`
     * @param {boolean} [options.isRefusalFinal] the caller shows a refusal in `responses`, which is
     *   then never retried; without it, a refused entry is sent again with `recordedOffline`
     */
    async submitEntries(
      entries,
      {
        draftKey,
        remainingDraft,
        unawaitedEntries = [],
        isRefusalFinal = false,
      } = {},
    ) {
      entries.forEach(({id}) => delivery.startWaiting(id, {isRefusalFinal}));
      await insertEntries(database, [...entries, ...unawaitedEntries], {
        draftKey,
        remainingDraft,
      });
      return {responses: waitForResponses(entries)};
    },

    async retryEntry(id) {
      await requeueEntry(database, id);
      await sender.sendPendingItems();
    },

    async retryUpload(key) {
      await database.runStatement(
        "UPDATE device_uploads SET state = 'pending' WHERE key = ? AND state = 'refused'",
        [key],
        ['upload'],
      );
      await sender.uploadFiles();
    },

    /** The file is held again, and is deleted with its record at the end of the replay window. */
    discardUpload: key =>
      database.runStatement(
        "UPDATE device_uploads SET state = 'held' WHERE key = ? AND state = 'refused'",
        [key],
        ['upload'],
      ),
  };
};
