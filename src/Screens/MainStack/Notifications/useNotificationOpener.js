import {useReadNotificationsMutation} from '@api/notificationsApi';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute, useRecordOpener} from '@navigations/RouteTableContext';
import {useHasRole} from '@providers/AccountContext';

/** Returns a function that opens what a notification is about and marks it as read. */
export const useNotificationOpener = () => {
  const openRoute = useOpenRoute();
  const isSupervisor = useHasRole('supervisor');
  const getRecordOpener = useRecordOpener();
  const [readNotifications] = useReadNotificationsMutation();

  return ({kind, refEntity, refId, refCount, readAt}) => {
    if (refId && !readAt) {
      readNotifications(refId);
    }
    const openRecord = refId && getRecordOpener(refEntity, refId);
    if (refEntity === 'assignment' && refCount > 1) {
      openRoute(ROUTES.ASSIGNMENTS, {
        tab: kind === 'overdue' ? 'overdue' : undefined,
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
