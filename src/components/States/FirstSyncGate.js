import {useSyncEngine, useSyncStatus} from '@providers/AccountContext';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Hides an empty state until the first pull has finished, since "none" is not known before that. */
const FirstSyncGate = ({placeholder, children}) => {
  const {synchroniseNow} = useSyncEngine();
  const hasSynced = useSyncStatus(status => status.lastSyncedAt !== null);
  const errorCode = useSyncStatus(status => status.pullErrorCode);
  if (hasSynced) {
    return children;
  }
  return errorCode ? (
    <ErrorState error={{code: errorCode}} onRetry={synchroniseNow} />
  ) : (
    placeholder || <Skeleton />
  );
};

export default FirstSyncGate;
