/** Resolves to true once the user with `userId` is unlocked, or to false if they leave first. */
const waitForUnlock = (store, userId) =>
  new Promise(resolve => {
    const checkSession = () => {
      const {user, isLocked} = store.getState().session;
      const hasLeft = user?.id !== userId;
      if (hasLeft || !isLocked) {
        unsubscribe();
        resolve(!hasLeft);
      }
    };
    const unsubscribe = store.subscribe(checkSession);
    checkSession();
  });

/**
 * Returns `platformServices` for the screens of one user. The system presents a file above the lock screen,
 * so a download that finishes late waits for that user's unlock, and is never shown to the next user.
 */
export const guardPresentations = ({platformServices, store}, userId) => {
  const {documentViewer, shareSheet} = platformServices;
  const guardMethod = presentFile => async file => {
    if (await waitForUnlock(store, userId)) {
      await presentFile(file);
    }
  };
  return {
    ...platformServices,
    documentViewer: {viewDocument: guardMethod(documentViewer.viewDocument)},
    shareSheet: {
      shareFile: guardMethod(shareSheet.shareFile),
      shareFiles: guardMethod(shareSheet.shareFiles),
      shareText: guardMethod(shareSheet.shareText),
    },
  };
};
