import {ROUTES} from '@constants/routeNames';
import {useOpenRoute, useRecordOpener} from '@navigations/RouteTableContext';
import {useHasRole, useSyncEngine} from '@providers/AccountContext';
import {markNotificationsRead, storeReadMarkers} from '@sync/notificationReads';

/** Returns a function that opens what a notification is about and marks it as read. */
export const useNotificationOpener = () => {
  const openRoute = useOpenRoute();
  const isSupervisor = useHasRole('supervisor');
  const getRecordOpener = useRecordOpener();
  const {database} = useSyncEngine();

  return ({kind, refEntity, refId, refCount, deduplicationKey, readAt}) => {
    if (deduplicationKey && !readAt) {
      storeReadMarkers(database, [deduplicationKey]);
    }
    if (refId) {
      markNotificationsRead(database, refId);
    }
    const openRecord =
      refId && getRecordOpener(refEntity, refId, {isFromNotification: true});
    if (refEntity === 'assignment' && refCount > 1) {
      openRoute(ROUTES.ASSIGNMENTS, {
        tab: kind === 'overdue' ? 'overdue' : undefined,
        filters: {},
      });
    } else if (kind === 'expiry' && refCount > 1 && isSupervisor) {
      openRoute(ROUTES.EXPIRIES, {entity: refEntity});
    } else if (openRecord) {
      openRecord();
    } else {
      openRoute(ROUTES.NOTIFICATION_LIST);
    }
  };
};
