import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {usePlatformServices} from '@providers/RuntimeContext';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import {useIdleTimeout} from '@session/useIdleTimeout';
import {reportUserActivity} from '@utils/userActivity';

/**
 * Returns `[pendingUrl, clearPendingUrl]`. A link that arrives before a sign-in or an unlock waits for it.
 * It is dropped when a user leaves, or a shared device stays idle, because it is then not the next user's.
 */
export const usePendingLink = () => {
  const {links} = usePlatformServices();
  const hasUser = useSelector(state => state.session.user !== null);
  const isShared = useSelector(selectIsShared);
  const [pendingUrl, setPendingUrl] = useState(null);
  const clearPendingUrl = useCallback(() => setPendingUrl(null), []);

  useEffect(
    () =>
      links.subscribeToUrls(url => {
        // Applies an overdue idle lock first, so that the link does not open as the previous user.
        reportUserActivity();
        setPendingUrl(url);
      }),
    [links],
  );
  useEffect(
    () => (hasUser ? clearPendingUrl : undefined),
    [clearPendingUrl, hasUser],
  );
  useIdleTimeout(isShared && pendingUrl !== null, clearPendingUrl);

  return [pendingUrl, clearPendingUrl];
};
