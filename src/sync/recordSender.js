import {
  acknowledgeEntry,
  listUnsentEntries,
  refuseEntry,
  requeueEntry,
} from './outboxStore';
import {affectsAllRequests} from './requestErrors';

/** Returns a function that sends each pending entry once, in order per asset, and rejects if any must be repeated. */
export const createRecordSender = ({database, delivery, onResponse}) => {
  /** Moves the assets with a failure or a waiting user ahead of a backlog. Each asset keeps its order. */
  const sortByUrgency = entries => {
    const urgentAssetIds = new Set(
      entries
        .filter(entry => entry.isBlocking || delivery.isAwaited(entry.id))
        .map(entry => entry.assetId),
    );
    return [
      ...entries.filter(entry => urgentAssetIds.has(entry.assetId)),
      ...entries.filter(entry => !urgentAssetIds.has(entry.assetId)),
    ];
  };

  /** Resolves to the entry's new state. */
  const sendEntry = async entry => {
    const refusal = await delivery.deliverEntry(entry);
    if (!refusal) {
      await acknowledgeEntry(database, entry);
      return 'acknowledged';
    }
    if (entry.isBlocking) {
      await delivery.reportFallbackIssue(entry);
    }
    await refuseEntry(database, entry, refusal);
    return 'refused';
  };

  return async () => {
    const entries = sortByUrgency(await listUnsentEntries(database));
    const statesById = new Map(entries.map(({id, state}) => [id, state]));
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
        statesById.set(entry.id, 'pending');
      }
      // A failure is never delayed by an earlier record's error: other users must learn of it.
      const isDelayed = errorsByAssetId.has(entry.assetId) && !entry.isBlocking;
      if (statesById.get(entry.id) !== 'pending' || isDelayed) {
        continue;
      }
      const dependencyState =
        statesById.get(entry.dependencyId) ?? 'acknowledged';
      try {
        if (dependencyState === 'acknowledged') {
          statesById.set(entry.id, await sendEntry(entry));
          onResponse();
        } else if (dependencyState === 'refused' && entry.isBlocking) {
          await delivery.reportFallbackIssue(entry);
        }
      } catch (error) {
        if (affectsAllRequests(error)) {
          throw error;
        }
        errorsByAssetId.set(entry.assetId, error);
      }
      if (statesById.get(entry.id) === 'acknowledged') {
        acknowledgedAssetIds.add(entry.assetId);
      }
    }
    const [firstError] = errorsByAssetId.values();
    if (firstError) {
      throw firstError;
    }
  };
};
