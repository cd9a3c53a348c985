import {useSyncEngine} from '@providers/AccountContext';
import {listUnsentEntries} from '@sync/outboxStore';
import {listUnsentUploads} from '@sync/queries/outbox';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Returns unsent records and files, refused ones first. `onRetry` and `onDiscard` exist where allowed. */
export const useUnsentItems = () => {
  const {outbox} = useSyncEngine();
  const entries = useLocalQuery(listUnsentEntries);
  const uploads = useLocalQuery(listUnsentUploads);
  if (!entries || !uploads) {
    return undefined;
  }
  const refusedIds = new Set(
    entries.filter(entry => entry.state === 'refused').map(entry => entry.id),
  );
  const items = [
    ...entries.map(entry => ({
      ...entry,
      hasRefusedDependency: refusedIds.has(entry.dependencyId),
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
