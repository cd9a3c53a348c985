import {AppError} from '@utils/AppError';
import {affectsAllRequests, isRefusal} from './failures';
import {
  acknowledgeEntry,
  listUnsentEntries,
  refuseEntry,
  requeueEntry,
} from './outboxStore';

/**
 * Sends outbox entries. `awaitedEntries` holds the entries whose user is still waiting
 * for the response; every other entry is sent with `recordedOffline`.
 */
export const createRecordSender = ({
  database,
  httpClient,
  awaitedEntries,
  onResponse,
}) => {
  const postEntry = async (entry, recordedOffline) => {
    const record = await httpClient.sendRequest({
      method: 'POST',
      url: entry.url,
      data: {...entry.body, clientId: entry.id, recordedOffline},
    });
    if (!record?.id) {
      throw new AppError(
        'network_error',
        `The response to ${entry.url} has no id.`,
      );
    }
  };

  /** Resolves to the entry's new state, or rejects if the request must be repeated. */
  const sendEntry = async entry => {
    const isAwaited = awaitedEntries.has(entry.id);
    try {
      await postEntry(entry, !isAwaited);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // A refusal can stop a handover only while the user is there to see it.
      const isFinal = awaitedEntries.get(entry.id)?.isRefusalFinal ?? false;
      awaitedEntries.delete(entry.id);
      if (isAwaited && !isFinal) {
        return sendEntry(entry);
      }
      await refuseEntry(database, entry, {errorCode: error.code, isFinal});
      return 'refused';
    }
    await acknowledgeEntry(database, entry);
    return 'acknowledged';
  };

  /** Sends each pending entry once, in order per asset. Rejects if any must be repeated. */
  return async () => {
    const entries = await listUnsentEntries(database);
    const unsentIds = new Set(entries.map(entry => entry.id));
    const errorsByAssetId = new Map();
    const acknowledgedAssetIds = new Set();
    for (const entry of entries) {
      // A restored server refuses a return, for example, until its loan has been replayed.
      if (
        entry.errorCode === 'not_found' &&
        !entry.isRefusalFinal &&
        acknowledgedAssetIds.has(entry.assetId)
      ) {
        await requeueEntry(database, entry.id);
        entry.state = 'pending';
      }
      // A failure is never delayed by an earlier record: other users must learn of it.
      const isDelayed = errorsByAssetId.has(entry.assetId) && !entry.isBlocking;
      if (
        entry.state !== 'pending' ||
        isDelayed ||
        unsentIds.has(entry.dependencyId)
      ) {
        continue;
      }
      try {
        if ((await sendEntry(entry)) === 'acknowledged') {
          unsentIds.delete(entry.id);
          acknowledgedAssetIds.add(entry.assetId);
        }
        onResponse();
      } catch (error) {
        if (affectsAllRequests(error)) {
          throw error;
        }
        errorsByAssetId.set(entry.assetId, error);
      }
    }
    const [firstError] = errorsByAssetId.values();
    if (firstError) {
      throw firstError;
    }
  };
};
