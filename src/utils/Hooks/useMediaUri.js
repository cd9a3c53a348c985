import {useEffect, useState} from 'react';
import {useSyncEngine} from '@providers/AccountContext';

/**
 * Resolves a media key to a local URI. A failed download is repeated after each pull.
 * @returns {{uri?: string, errorCode?: string}}
 */
export const useMediaUri = (mediaKey, size) => {
  const {media, subscribeToPages} = useSyncEngine();
  const [state, setState] = useState({});

  useEffect(() => {
    if (!mediaKey) {
      return undefined;
    }
    let isCurrent = true;
    const loadUri = async () => {
      const result = await media.getMediaUri(mediaKey, size).then(
        uri => ({uri}),
        error => ({errorCode: error.code ?? 'unknown'}),
      );
      if (result.uri) {
        stopRetrying();
      }
      if (isCurrent) {
        setState({mediaKey, ...result});
      }
    };
    const stopRetrying = subscribeToPages(() => {
      loadUri();
    });
    loadUri();
    return () => {
      isCurrent = false;
      stopRetrying();
    };
  }, [media, mediaKey, size, subscribeToPages]);

  return state.mediaKey === mediaKey ? state : {};
};
