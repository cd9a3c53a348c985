import {useContext, useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {HISTORY_TAG, serverApi} from '@api/serverApi';
import {BACKGROUND_WORK_DELAY_MS} from '@constants/timing';
import {guardPresentations} from '@session/guardPresentations';
import {createCertificatePrefetch} from '@sync/certificatePrefetch';
import {createThumbnailPrefetch} from '@sync/thumbnailPrefetch';
import {createTimer} from '@utils/createTimer';
import {AccountContext} from './AccountContext';
import LookupProvider from './LookupProvider';
import {RuntimeContext} from './RuntimeContext';

/** Keeps the account that was active when it mounted, so it must be remounted for another user. */
const AccountProvider = ({user, children}) => {
  const dispatch = useDispatch();
  const runtime = useContext(RuntimeContext);
  const [account] = useState(runtime.sessionManager.getActiveAccount);
  const [userRuntime] = useState(() => ({
    ...runtime,
    platformServices: guardPresentations(runtime, account.userId),
  }));
  const contextValue = useMemo(() => ({account, user}), [account, user]);

  useEffect(() => {
    const {subscribeToPages, subscribeToStatus} = account.syncEngine;
    let lastCursor = null;
    // The cursor moves with every write, also to history that is not replicated.
    const refetchHistory = ({cursor, hasMore}) => {
      if (!hasMore && cursor !== lastCursor) {
        lastCursor = cursor;
        dispatch(serverApi.util.invalidateTags([HISTORY_TAG]));
      }
    };
    const resetCursorWhenOffline = ({hasConnection, pullErrorCode}) => {
      if (!hasConnection || pullErrorCode) {
        lastCursor = null;
      }
    };
    const subscriptions = [
      subscribeToPages(refetchHistory),
      subscribeToStatus(resetCursorWhenOffline),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [account, dispatch]);

  useEffect(() => {
    const {syncEngine} = account;
    const prefetchCertificates = createCertificatePrefetch(syncEngine);
    const thumbnailTimer = createTimer(createThumbnailPrefetch(syncEngine));
    // The first pull may have finished behind the lock screen.
    thumbnailTimer.scheduleCall(BACKGROUND_WORK_DELAY_MS);
    const unsubscribe = syncEngine.subscribeToPages(({hasMore}) => {
      if (hasMore) {
        return;
      }
      prefetchCertificates();
      if (!thumbnailTimer.isPending()) {
        thumbnailTimer.scheduleCall(BACKGROUND_WORK_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      thumbnailTimer.cancelCall();
    };
  }, [account]);

  return (
    <AccountContext value={contextValue}>
      <RuntimeContext value={userRuntime}>
        <LookupProvider>{children}</LookupProvider>
      </RuntimeContext>
    </AccountContext>
  );
};

export default AccountProvider;
