import {useSyncEngine} from '@providers/AccountContext';
import {listEntriesWithDependencies} from '@sync/entryDependencies';
import {listForeignFailures, listUnsentUploads} from '@sync/queries/outbox';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const listOwnEntries = async database =>
  (await listEntriesWithDependencies(database)).filter(
    ({authorId}) => authorId === database.userId,
  );

const getDependencyNoteKey = ({authorId, dependencies}) => {
  if (dependencies.some(({state}) => state === 'refused')) {
    return 'sync.dependencyRefused';
  }
  return dependencies.some(dependency => dependency.authorId !== authorId)
    ? 'sync.foreignDependency'
    : null;
};

/**
 * Returns the user's unsent records and files and the unsent failures of other users, refused ones first.
 * `onRetry` and `onDiscard` exist where allowed, and `noteKey` translates why an item is listed or waiting.
 */
export const useUnsentItems = () => {
  const {outbox} = useSyncEngine();
  const foreignFailures = useLocalQuery(listForeignFailures);
  const entries = useLocalQuery(listOwnEntries);
  const uploads = useLocalQuery(listUnsentUploads);
  if (!foreignFailures || !entries || !uploads) {
    return undefined;
  }
  const items = [
    ...foreignFailures.map(failure => ({
      ...failure,
      noteKey: 'sync.foreignFailure',
    })),
    ...entries.map(entry => ({
      ...entry,
      noteKey: getDependencyNoteKey(entry),
      onRetry: !entry.isRefusalFinal && (() => outbox.retryEntry(entry.id)),
      onDiscard: !entry.isBlocking && (() => outbox.discardEntry(entry.id)),
    })),
    ...uploads.map(({key, ...upload}) => ({
      ...upload,
      id: key,
      mediaKey: key,
      onRetry: () => outbox.retryUpload(key),
      onDiscard: () => outbox.discardUpload(key),
    })),
  ];
  return [
    ...items.filter(item => item.state === 'refused'),
    ...items.filter(item => item.state !== 'refused'),
  ];
};
