import {AppError} from '@utils/AppError';
import {buildFallbackIssue} from './fallbackIssues';
import {isRefusal} from './requestErrors';

/** Posts outbox entries. An entry is sent with `recordedOffline` unless its user is waiting for the response. */
export const createRecordDelivery = httpClient => {
  const awaitedEntries = new Map();
  // In memory, so that a refusal stops a handover even if a full disk cannot store it.
  const finalRefusalsById = new Map();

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

  /** Resolves to the server's refusal, or to null if it has stored the record. Rejects if it must be repeated. */
  const deliverEntry = async entry => {
    if (finalRefusalsById.has(entry.id)) {
      return finalRefusalsById.get(entry.id);
    }
    const isAwaited = awaitedEntries.has(entry.id);
    try {
      await postEntry(entry, !isAwaited);
      return null;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // A refusal can stop a handover only while the user is there to see it.
      const isFinal = awaitedEntries.get(entry.id)?.isRefusalFinal ?? false;
      const refusal = {errorCode: error.code, isFinal};
      awaitedEntries.delete(entry.id);
      if (isFinal) {
        finalRefusalsById.set(entry.id, refusal);
      }
      return isAwaited && !isFinal ? deliverEntry(entry) : refusal;
    }
  };

  return {
    deliverEntry,
    startWaiting: (id, {isRefusalFinal}) =>
      awaitedEntries.set(id, {isRefusalFinal}),
    stopWaiting: id => awaitedEntries.delete(id),
    isAwaited: id => awaitedEntries.has(id),
    getFinalRefusal: id => finalRefusalsById.get(id),

    /** Rejects if it must be repeated. */
    async reportFallbackIssue(entry) {
      try {
        await postEntry(buildFallbackIssue(entry), true);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
      }
    },
  };
};
