/** The sending half of PushGateway: each payload becomes a document in the user's inbox. */
export const createFirestorePushGateway = ({ firestore, clock }) => ({
  send: async (userId, payload) => {
    await firestore
      .collection('notifications')
      .add({ ...payload, userId, createdAt: clock.now(), readAt: null });
  },
});
