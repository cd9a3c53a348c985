import {useEffect, useEffectEvent} from 'react';
import {getStaleReason, restartDraft} from '@domain/inspectionDraft';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';

/** Restarts `draft` whenever it is stale: when it is resumed, and while its screen is open. */
export const useDraftRestart = ({asset, checklist, draft, updateDraft}) => {
  useCurrentMinute();
  const isStale = getStaleReason(draft, asset) !== null;

  const storeRestartedDraft = useEffectEvent(() =>
    updateDraft(staleDraft => restartDraft(staleDraft, {asset, checklist})),
  );
  useEffect(() => {
    if (isStale) {
      storeRestartedDraft();
    }
  }, [isStale]);
};
