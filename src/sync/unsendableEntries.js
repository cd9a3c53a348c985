/**
 * An author without tokens cannot send their entries, perhaps ever. Their overlays would hide later changes
 * from every other user, so they are removed until the author signs in again. Those of a failure stay until
 * another user has reported it.
 */
import {escalateFailure} from './fallbackIssues';
import {
  listUnsentEntriesOfAllUsers,
  updatePendingOverlays,
} from './outboxStore';

const isAppliedFailure = ({state, isBlocking, isApplied}) =>
  state === 'pending' && isBlocking && isApplied;

/**
 * @param enginesByUserId the open accounts. The entries of any other author stay as they are.
 * @param [reporterEngine] the engine of the signed-in user
 */
export const reviewUnsendableEntries = async (
  database,
  {enginesByUserId, reporterEngine},
) => {
  const hasOpenAuthor = entry => enginesByUserId.has(entry.authorId);
  const isSendable = entry => enginesByUserId.get(entry.authorId).hasTokens();

  const escalatedIds = new Set();
  const failures = (await listUnsentEntriesOfAllUsers(database))
    .filter(isAppliedFailure)
    .filter(entry => hasOpenAuthor(entry) && !isSendable(entry));
  for (const failure of reporterEngine?.hasTokens() ? failures : []) {
    if (await escalateFailure(failure, reporterEngine)) {
      escalatedIds.add(failure.id);
    }
  }

  await updatePendingOverlays(database, entry => {
    if (!hasOpenAuthor(entry)) {
      return entry.isApplied;
    }
    return (
      isSendable(entry) ||
      (isAppliedFailure(entry) && !escalatedIds.has(entry.id))
    );
  });
};
