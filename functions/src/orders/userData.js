import { detachFromAccount } from '@kushal/domain/orders/fulfilmentTransitions.js';

import { deleteDocuments, listDocuments, queryOwnDocuments } from '../common/documents.js';
import { processConcurrently } from '../common/processConcurrently.js';
import { changeOrder } from './changeOrder.js';

export const exportUserData = async (userId, { firestore }) => ({
  cartItems: await listDocuments(queryOwnDocuments(firestore, 'cartItems', userId)),
  orders: await listDocuments(queryOwnDocuments(firestore, 'orders', userId)),
});

/** Deletes the cart. Orders are the pharmacy's records, so they stay without their owner. */
export const deleteUserData = async (userId, services) => {
  const { firestore } = services;
  await deleteDocuments(queryOwnDocuments(firestore, 'cartItems', userId));
  const { docs } = await queryOwnDocuments(firestore, 'orders', userId).select().get();
  const getChanges = (order, now) => detachFromAccount(order, { now });
  await processConcurrently(docs, ({ id }) => changeOrder({ orderId: id, getChanges }, services));
};
