/**
 * An entry is unsendable, perhaps permanently, while its author or the author of a dependency has no tokens.
 * No pull can then supersede its overlays, so this module decides how long they apply.
 */
import {markQueuedReturns} from '@domain/returnDraft';
import {listEntriesWithDependencies} from './entryDependencies';
import {escalateFailure} from './fallbackIssues';
import {updatePendingOverlays} from './outboxStore';
import {getLastServerTime} from './scopeStates';

const OVERLAY_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
// Their overlays would stop another user from repeating the record.
const REPEATABLE_KINDS = ['assignmentStart', 'borrower', 'loanReturn'];

const isPending = ({state}) => state === 'pending';

/** A loan's lifetime starts at its due time. */
const keepsOverlays = ({kind, body, createdAtMs, isOnServer}, serverTimeMs) =>
  !isOnServer &&
  !REPEATABLE_KINDS.includes(kind) &&
  !body.isReturnQueued &&
  serverTimeMs < (Date.parse(body.dueAt) || createdAtMs) + OVERLAY_LIFETIME_MS;

/**
 * @param enginesByUserId the open accounts. An entry that needs any other account stays as it is.
 * @param [reporterEngine] reports the failures whose authors have no tokens
 */
export const reviewUnsendableEntries = async (
  database,
  {enginesByUserId, reporterEngine},
) => {
  const entries = markQueuedReturns(
    await listEntriesWithDependencies(database),
  );
  const serverTimeMs = await getLastServerTime(database);

  const reportFailure = async failure => {
    const engine = [enginesByUserId.get(failure.authorId), reporterEngine].find(
      candidate => candidate?.hasTokens(),
    );
    return Boolean(engine) && escalateFailure(failure, engine);
  };

  /** Resolves to whether the overlays of `entry` apply from now on. */
  const reviewEntry = async entry => {
    const engines = [entry, ...entry.dependencies]
      .filter(isPending)
      .map(({authorId}) => enginesByUserId.get(authorId));
    if (engines.includes(undefined)) {
      return entry.isApplied;
    }
    if (engines.every(engine => engine.hasTokens())) {
      return true;
    }
    if (entry.isApplied && entry.isBlocking) {
      return !(await reportFailure(entry));
    }
    return entry.isApplied && keepsOverlays(entry, serverTimeMs);
  };

  const appliedFlagsById = new Map();
  for (const entry of entries.filter(isPending)) {
    const isApplied = await reviewEntry(entry);
    if (isApplied !== entry.isApplied) {
      appliedFlagsById.set(entry.id, isApplied);
    }
  }
  if (appliedFlagsById.size > 0) {
    await updatePendingOverlays(
      database,
      ({id, isApplied}) => appliedFlagsById.get(id) ?? isApplied,
    );
  }
};
