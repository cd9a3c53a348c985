import {useEffect, useEffectEvent, useState} from 'react';
import {
  ASSESSMENT_TIMEOUT_MS,
  useAssessConditionMutation,
} from '@api/assessmentApi';
import {useSyncEngine, useSyncStatus} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {isOffline} from '@sync/syncEngine';
import {buildSuggestionChanges} from './conditionScores';

const UNUSABLE_PHOTO_STATUS = 422;

/**
 * Requests a suggestion whenever `value` has photos but no `aiScore`, and passes it to `onChange`.
 * `status` is 'noPhoto', 'suggested', 'rejected', 'offline', 'failed' or 'pending'.
 */
export const useConditionAssessment = ({assetId, value, onChange}) => {
  const {photoKeys, aiScore} = value;
  const {media} = useSyncEngine();
  const {files} = usePlatformServices();
  const isDisconnected = useSyncStatus(isOffline);
  const [assessCondition] = useAssessConditionMutation();
  const [failure, setFailure] = useState(null);

  const requestKey = [assetId, ...photoKeys].join();
  const error = failure?.requestKey === requestKey ? failure.error : null;

  const getStatus = () => {
    if (photoKeys.length === 0) {
      return isDisconnected ? 'offline' : 'noPhoto';
    }
    if (aiScore !== null) {
      return 'suggested';
    }
    if (error?.status === UNUSABLE_PHOTO_STATUS) {
      return 'rejected';
    }
    if (isDisconnected) {
      return 'offline';
    }
    return error ? 'failed' : 'pending';
  };
  const status = getStatus();

  const requestSuggestion = useEffectEvent(async () => {
    const data = new FormData();
    if (assetId) {
      data.append('assetId', assetId);
    }
    for (const key of photoKeys) {
      const uri = await media.getMediaUri(key, 'full');
      const file = {uri, name: `${key}.jpg`, type: 'image/jpeg'};
      data.append('photos', await files.createUploadPart(file));
    }
    return assessCondition(data).unwrap();
  });

  const applySuggestion = useEffectEvent(suggestion =>
    onChange(buildSuggestionChanges(value, suggestion)),
  );

  useEffect(() => {
    if (status !== 'pending') {
      return undefined;
    }
    let isCurrent = true;
    const handleFailure = requestError => {
      if (isCurrent) {
        isCurrent = false;
        setFailure({requestKey, error: requestError});
      }
    };
    // The request's own timeout excludes reading the files and refreshing the access token.
    const timeoutId = setTimeout(
      () => handleFailure({code: 'timeout'}),
      ASSESSMENT_TIMEOUT_MS,
    );
    requestSuggestion().then(
      suggestion => isCurrent && applySuggestion(suggestion),
      handleFailure,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [status, requestKey]);

  return {
    status,
    error,
    rejectedIndex: photoKeys.findIndex(
      (_, index) => error?.fieldErrors?.[`photos.${index}`],
    ),
    retryRequest: () => setFailure(null),
  };
};
