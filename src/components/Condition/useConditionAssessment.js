import {useEffect, useEffectEvent, useState} from 'react';
import {
  ASSESSMENT_TIMEOUT_MS,
  useAssessConditionMutation,
} from '@api/assessmentApi';
import {useSyncEngine, useSyncStatus} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {isOffline} from '@sync/syncEngine';
import {buildSuggestionChanges} from './conditionScores';

const REFUSAL_REASONS = ['photo_dark', 'photo_blurred', 'photo_unrelated'];

/**
 * Requests a suggestion whenever `value` has unassessed photos, and passes it or the refusal to `onChange`.
 * `status` is 'noPhoto', 'suggested', 'rejected', 'offline', 'failed' or 'pending'.
 */
export const useConditionAssessment = ({assetId, loanId, value, onChange}) => {
  const {photoKeys, aiScore, refusalReason} = value;
  const {media} = useSyncEngine();
  const {files} = usePlatformServices();
  const isDisconnected = useSyncStatus(isOffline);
  const [assessCondition] = useAssessConditionMutation();
  const [failedRequestKey, setFailedRequestKey] = useState(null);

  const requestKey = [assetId, ...photoKeys].join();

  const getStatus = () => {
    if (photoKeys.length === 0) {
      return isDisconnected ? 'offline' : 'noPhoto';
    }
    if (aiScore !== null) {
      return 'suggested';
    }
    if (refusalReason) {
      return 'rejected';
    }
    if (isDisconnected) {
      return 'offline';
    }
    return failedRequestKey === requestKey ? 'failed' : 'pending';
  };
  const status = getStatus();

  const requestSuggestion = useEffectEvent(async () => {
    const data = new FormData();
    if (assetId) {
      data.append('assetId', assetId);
    }
    if (loanId) {
      data.append('loanId', loanId);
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

  const applyFailure = useEffectEvent(({code, fieldErrors}) => {
    if (REFUSAL_REASONS.includes(code)) {
      onChange({
        refusalReason: code,
        refusedPhotoIndex: photoKeys.findIndex(
          (_, index) => fieldErrors[`photos.${index}`],
        ),
      });
    } else {
      setFailedRequestKey(requestKey);
    }
  });

  useEffect(() => {
    if (status !== 'pending') {
      return undefined;
    }
    let isCurrent = true;
    const handleFailure = requestError => {
      if (isCurrent) {
        isCurrent = false;
        applyFailure(requestError);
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

  return {status, retryRequest: () => setFailedRequestKey(null)};
};
