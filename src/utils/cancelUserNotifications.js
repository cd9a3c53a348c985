/**
 * Cancels each scheduled or displayed notification that belongs to a user, unless `isRetained({id, userId})`.
 * The reminders of an unsent failure belong to the device. Resolves to the retained ids.
 */
export const cancelUserNotifications = async (
  systemNotifications,
  isRetained = () => false,
) => {
  const notifications = await systemNotifications.listNotifications();
  const retainedIds = new Set();
  for (const notification of notifications.filter(({userId}) => userId)) {
    if (isRetained(notification)) {
      retainedIds.add(notification.id);
    } else {
      await systemNotifications.cancelNotification(notification.id);
    }
  }
  return retainedIds;
};
