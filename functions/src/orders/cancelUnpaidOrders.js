import { cancelForPaymentTimeout } from '@kushal/domain/orders/fulfilmentTransitions.js';

import { processEach } from '../common/processEach.js';
import { changeOrder } from './changeOrder.js';
import { notifyOrderChange } from './notifyOrderChange.js';

/** The next run takes the orders beyond this count. */
const MAX_ORDER_COUNT = 500;

const cancelIfUnpaid = async (orderId, services) => {
  try {
    const getChanges = (order, now) => cancelForPaymentTimeout(order, { now });
    const order = await changeOrder({ orderId, getChanges }, services);
    await notifyOrderChange(order, 'order_payment_timeout', services);
  } catch (error) {
    // order_changed means that a UTR or another run came after the query.
    if (error.reason !== 'order_changed') throw error;
  }
};

export const cancelUnpaidOrders = {
  intervalMinutes: 5,
  run: async services => {
    const { docs } = await services.firestore
      .collection('orders')
      .where('paymentDueAt', '<=', services.clock.now())
      .select()
      .limit(MAX_ORDER_COUNT)
      .get();
    await processEach(docs, ({ id }) => cancelIfUnpaid(id, services), services);
  },
};
