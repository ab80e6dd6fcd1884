import { hasPaymentTask } from './orderState.js';

/** Returns `order` after a transition's `changes`, with its derived fields brought up to date. */
export const applyOrderChanges = (order, changes, now) => {
  const changedOrder = { ...order, ...changes };
  return {
    ...changedOrder,
    hasPaymentTask: hasPaymentTask(changedOrder),
    updatedAt: now,
    revision: order.revision + 1,
  };
};
