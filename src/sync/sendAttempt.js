import {affectsAllRequests, isSessionError} from './requestErrors';

/** Collects the errors of one pass over the pending items of all users. */
export const createSendAttempt = getAuthor => {
  const errors = [];
  const pausedUserIds = new Set();

  return {
    /** Returns null for a user who cannot send, or whose session has failed in this pass. */
    getAuthor: userId => (pausedUserIds.has(userId) ? null : getAuthor(userId)),

    /** Throws `error` if it ends the pass for every user. */
    recordError(error, userId) {
      if (isSessionError(error)) {
        pausedUserIds.add(userId);
      } else if (affectsAllRequests(error)) {
        throw error;
      }
      errors.push(error);
    },

    /** A 401 pauses the job, so any other error takes precedence. */
    throwIfFailed() {
      if (errors.length > 0) {
        throw errors.find(({status}) => status !== 401) ?? errors[0];
      }
    },
  };
};
