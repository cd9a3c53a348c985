import {markQueuedReturns} from '@domain/returnDraft';
import {
  acknowledgeEntry,
  listUnsentEntries,
  refuseEntry,
  requeueEntry,
} from './outboxStore';
import {affectsAllRequests} from './requestErrors';

/** Returns a function that sends each pending entry once, in order for each `orderingKey`, and rejects if any must be repeated. */
export const createRecordSender = ({database, delivery, onResponse}) => {
  // The server verifies an inspection against the asset's site, so no later entry may pass a transfer.
  const isUrgent = ({id, kind, isBlocking}) =>
    isBlocking || kind === 'transfer' || delivery.isAwaited(id);

  /** Moves each `orderingKey` with an urgent entry, and those of its dependencies, ahead of a backlog. */
  const sortByUrgency = entries => {
    const urgentKeys = new Set(
      entries.filter(isUrgent).map(entry => entry.orderingKey),
    );
    const dependencyIds = new Set(
      entries
        .filter(entry => urgentKeys.has(entry.orderingKey))
        .map(entry => entry.dependencyId),
    );
    entries
      .filter(entry => dependencyIds.has(entry.id))
      .forEach(entry => urgentKeys.add(entry.orderingKey));
    return [
      ...entries.filter(entry => urgentKeys.has(entry.orderingKey)),
      ...entries.filter(entry => !urgentKeys.has(entry.orderingKey)),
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
    const entries = sortByUrgency(
      markQueuedReturns(await listUnsentEntries(database)),
    );
    const statesById = new Map(entries.map(({id, state}) => [id, state]));
    const errorsByKey = new Map();
    const acknowledgedKeys = new Set();
    for (const entry of entries) {
      // A restored server refuses a return, for example, until its loan has been replayed.
      if (
        entry.errorCode === 'not_found' &&
        !entry.isRefusalFinal &&
        acknowledgedKeys.has(entry.orderingKey)
      ) {
        await requeueEntry(database, entry.id);
        statesById.set(entry.id, 'pending');
      }
      // A failure is never delayed by an earlier record's error: other users must learn of it.
      const isDelayed = errorsByKey.has(entry.orderingKey) && !entry.isBlocking;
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
        errorsByKey.set(entry.orderingKey, error);
      }
      if (statesById.get(entry.id) === 'acknowledged') {
        acknowledgedKeys.add(entry.orderingKey);
      }
    }
    const [firstError] = errorsByKey.values();
    if (firstError) {
      throw firstError;
    }
  };
};
