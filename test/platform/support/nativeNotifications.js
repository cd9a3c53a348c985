export const createNotificationModule = () => {
  const entriesById = new Map();
  const listEntries = isScheduled =>
    [...entriesById.values()].filter(
      ({trigger}) => Boolean(trigger) === isScheduled,
    );
  const addEntry = async (notification, trigger) =>
    entriesById.set(notification.id, {notification, trigger});

  return {
    getConstants: () => ({}),
    createChannel: async () => {},
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => ({authorizationStatus: 1}),
    displayNotification: addEntry,
    createTriggerNotification: addEntry,
    getDisplayedNotifications: async () => listEntries(false),
    getTriggerNotifications: async () => listEntries(true),
    cancelNotification: async id => entriesById.delete(id),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => entriesById.delete(id)),
    cancelAllNotifications: async () => entriesById.clear(),
  };
};
