import {markQueuedReturns} from '@domain/returnDraft';
import {listEntriesWithDependencies} from './entryDependencies';
import {acknowledgeEntry, refuseEntry, requeueEntry} from './outboxStore';
import {isSessionError} from './requestErrors';
import {createSendAttempt} from './sendAttempt';

/**
 * Returns a function that sends each pending entry of every user once, and rejects if any must be repeated.
 * Entries with the same `orderingKey` keep their order across users, as a loan and its return must.
 */
export const createRecordSender = ({
  database,
  getAuthor,
  isAccountOpen,
  onDependencyWait,
  onResponse,
}) => {
  // The server verifies an inspection against the asset's site, so no later entry may pass a transfer.
  const isUrgent = ({id, authorId, kind, isBlocking}) =>
    isBlocking ||
    kind === 'transfer' ||
    getAuthor(authorId)?.delivery.isAwaited(id);

  /** Moves each `orderingKey` with an urgent entry, and those of its dependencies, ahead of a backlog. */
  const sortByUrgency = entries => {
    const urgentKeys = new Set(
      entries.filter(isUrgent).map(entry => entry.orderingKey),
    );
    const dependencyIds = new Set(
      entries
        .filter(entry => urgentKeys.has(entry.orderingKey))
        .flatMap(entry => entry.dependencies.map(({id}) => id)),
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
  const sendEntry = async (entry, {delivery}) => {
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
      markQueuedReturns(await listEntriesWithDependencies(database)),
    );
    const statesById = new Map(entries.map(({id, state}) => [id, state]));
    const attempt = createSendAttempt(getAuthor);
    const delayedKeys = new Set();
    const acknowledgedKeys = new Set();
    let hasWaitingEntry = false;
    for (const entry of entries) {
      const author = attempt.getAuthor(entry.authorId);
      if (!author) {
        // Accounts open one at a time after a launch, and each starts another pass.
        if (
          entry.state === 'pending' &&
          entry.isApplied &&
          !isAccountOpen(entry.authorId)
        ) {
          delayedKeys.add(entry.orderingKey);
        }
        continue;
      }
      // A restored server refuses a return, for example, until its loan has been replayed.
      if (
        entry.errorCode === 'not_found' &&
        !entry.isRefusalFinal &&
        acknowledgedKeys.has(entry.orderingKey)
      ) {
        await requeueEntry(author.database, entry.id);
        statesById.set(entry.id, 'pending');
      }
      // A failure is never delayed by an earlier record's error: other users must learn of it.
      const isDelayed = delayedKeys.has(entry.orderingKey) && !entry.isBlocking;
      if (statesById.get(entry.id) !== 'pending' || isDelayed) {
        continue;
      }
      const dependencyStates = entry.dependencies.map(({id}) =>
        statesById.get(id),
      );
      try {
        if (dependencyStates.every(state => state === 'acknowledged')) {
          statesById.set(entry.id, await sendEntry(entry, author));
          onResponse();
        } else if (entry.isBlocking && dependencyStates.includes('refused')) {
          await author.delivery.reportFallbackIssue(entry);
        } else {
          hasWaitingEntry = true;
        }
      } catch (error) {
        attempt.recordError(error, entry.authorId);
        if (!isSessionError(error)) {
          delayedKeys.add(entry.orderingKey);
        }
      }
      if (statesById.get(entry.id) === 'acknowledged') {
        acknowledgedKeys.add(entry.orderingKey);
      }
    }
    if (hasWaitingEntry) {
      onDependencyWait();
    }
    attempt.throwIfFailed();
  };
};
