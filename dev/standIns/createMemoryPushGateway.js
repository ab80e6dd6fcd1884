/** A PushGateway that records each send in `sentNotifications`. */
export const createMemoryPushGateway = () => {
  const sentNotifications = [];
  const registrations = new Set();

  return {
    sentNotifications,

    register: (userId, onNotification) => {
      const registration = { userId, onNotification };
      registrations.add(registration);
      return () => registrations.delete(registration);
    },

    send: async (userId, payload) => {
      const notification = { ...payload, userId, id: `notification-${sentNotifications.length}` };
      sentNotifications.push(notification);
      [...registrations]
        .filter(registration => registration.userId === userId)
        .forEach(registration => registration.onNotification(notification));
    },
  };
};
