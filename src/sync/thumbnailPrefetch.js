import {coalesceCalls} from '@utils/coalesceCalls';
import {isRefusal} from './requestErrors';

// About 10 MB. Any other thumbnail is cached when it is first shown.
const MAX_PREFETCHED_ASSET_COUNT = 500;

const listPhotoKeys = async database => {
  const rows = await database.selectRows(
    `SELECT data ->> '$.photoKeys[0]' AS key FROM records
     WHERE entity = 'asset' AND due_at_ms IS NOT NULL AND status != 'archived' ORDER BY due_at_ms LIMIT ?`,
    [MAX_PREFETCHED_ASSET_COUNT],
  );
  return [...new Set(rows.map(row => row.key).filter(Boolean))];
};

/** Returns a function that caches the thumbnails of the assets due soonest, one at a time. */
export const createThumbnailPrefetch = ({database, media}) => {
  const requestedKeys = new Set();

  return coalesceCalls(async () => {
    const keys = await media.listUncachedKeys(
      await listPhotoKeys(database),
      'thumbnail',
    );
    for (const key of keys.filter(candidate => !requestedKeys.has(candidate))) {
      try {
        await media.getMediaUri(key, 'thumbnail');
      } catch (error) {
        if (!isRefusal(error)) {
          return;
        }
        if (error.code === 'media_pending') {
          continue;
        }
      }
      requestedKeys.add(key);
    }
  });
};
