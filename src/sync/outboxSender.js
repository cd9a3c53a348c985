import {uploadPendingFiles} from './mediaUploader';
import {listPendingAuthorIds} from './queries/outbox';
import {createRecordSender} from './recordSender';
import {createRetryingJob} from './retryingJob';

/**
 * Sends the outboxes of all users as one queue, each item with its author's token.
 * Records and photos have separate jobs, so an upload never delays a failure.
 *
 * @param getAuthor returns the `{database, delivery, uploader}` of a user id, or null if that user cannot send
 * @param onDependencyWait is called after a pass in which an entry had to wait for another
 * @param onAttempt receives the `errorCode` that must be retried, or null, and the `authorIds` that it delays
 */
export const createOutboxSender = ({
  database,
  getAuthor,
  isAccountOpen,
  onDependencyWait,
  onResponse,
  onAttempt,
}) => {
  const errorCodesByJob = {records: null, uploads: null};

  const reportAttempt = async () => {
    const authorIds = await listPendingAuthorIds(database);
    const errorCode = errorCodesByJob.records ?? errorCodesByJob.uploads;
    onAttempt({errorCode, authorIds});
  };

  const createSendingJob = (jobName, sendItems) =>
    createRetryingJob(async () => {
      try {
        await sendItems();
        errorCodesByJob[jobName] = null;
      } catch (error) {
        errorCodesByJob[jobName] = error.code ?? 'unknown';
        throw error;
      } finally {
        await reportAttempt();
      }
    });

  const uploadJob = createSendingJob('uploads', () =>
    uploadPendingFiles({database, getAuthor}),
  );
  const recordJob = createSendingJob(
    'records',
    createRecordSender({
      database,
      getAuthor,
      isAccountOpen,
      onDependencyWait,
      onResponse() {
        uploadJob.runJob();
        onResponse();
      },
    }),
  );

  return {
    sendRecords: recordJob.runJob,
    uploadFiles: uploadJob.runJob,

    async sendPendingItems() {
      await recordJob.runJob();
      await uploadJob.runJob();
    },

    startSending() {
      recordJob.startJob();
      uploadJob.startJob();
    },

    stopSending() {
      recordJob.stopJob();
      uploadJob.stopJob();
    },
  };
};
