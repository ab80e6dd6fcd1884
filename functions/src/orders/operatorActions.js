import {
  advanceOrder,
  approvePrescription,
  cancelAsOperator,
  recordFailedDelivery,
  rejectPrescription,
} from '@kushal/domain/orders/fulfilmentTransitions.js';
import { assertAllowed } from '@kushal/domain/orders/orderState.js';
import {
  markRefunded,
  matchPayment,
  recordCash,
  rejectUtr,
} from '@kushal/domain/orders/paymentTransitions.js';
import {
  buildOperatorActionSchema,
  orderNoteFormSchema,
  packingFormSchema,
  utrFormSchema,
} from '@kushal/domain/orders/schemas.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { diffFields } from '../common/diffFields.js';
import { changeOrder } from './changeOrder.js';
import { notifyOrderChange } from './notifyOrderChange.js';

/** An audit event outlives the account, so it holds no name, address or medicine. */
const getAuditedFields = order => ({
  status: order.status,
  prescriptionStatus: order.prescription?.status ?? null,
  payMethod: order.payMethod,
  paymentStatus: order.paymentStatus,
  paymentRef: order.paymentRef,
  refundRef: order.refundRef,
  batchNumbers: order.items.flatMap(({ batch }) => batch?.number ?? []),
});

/**
 * Builds the callable that applies `transition`. The caller sends the `revision` on its screen,
 * so two operators who act on one order give one transition.
 */
const buildOperatorAction = ({ action, transition, formSchema, getNotificationType }) => ({
  access: 'operator',
  schema: buildOperatorActionSchema(formSchema?.properties),
  handle: async ({ caller, data: { orderId, revision, ...values } }, services) => {
    const getChanges = (order, now) => {
      assertAllowed(order.revision === revision);
      return transition(order, { ...values, now });
    };
    const addWrites = (batch, { before, after }) => {
      const event = {
        caller,
        action,
        targetPath: `orders/${orderId}`,
        ...diffFields(getAuditedFields(before), getAuditedFields(after)),
        subjectUserId: after.userId,
      };
      addAuditEvent(batch, event, services);
    };
    const order = await changeOrder({ orderId, getChanges, addWrites }, services);
    await notifyOrderChange(order, getNotificationType(order), services);
    return { revision: order.revision };
  },
});

export const operatorActions = {
  approveOrderPrescription: buildOperatorAction({
    action: 'approve_order_prescription',
    transition: approvePrescription,
    getNotificationType: () => 'order_prescription_approved',
  }),
  rejectOrderPrescription: buildOperatorAction({
    action: 'reject_order_prescription',
    transition: rejectPrescription,
    formSchema: orderNoteFormSchema,
    getNotificationType: () => 'order_prescription_rejected',
  }),
  advanceOrder: buildOperatorAction({
    action: 'advance_order',
    transition: advanceOrder,
    formSchema: packingFormSchema,
    getNotificationType: ({ status }) => `order_${status}`,
  }),
  recordFailedDelivery: buildOperatorAction({
    action: 'record_failed_delivery',
    transition: recordFailedDelivery,
    formSchema: orderNoteFormSchema,
    getNotificationType: () => 'order_delivery_failed',
  }),
  cancelOrderAsOperator: buildOperatorAction({
    action: 'cancel_order',
    transition: cancelAsOperator,
    formSchema: orderNoteFormSchema,
    getNotificationType: () => 'order_cancelled',
  }),
  matchOrderPayment: buildOperatorAction({
    action: 'match_order_payment',
    transition: matchPayment,
    formSchema: utrFormSchema,
    getNotificationType: ({ paymentStatus }) => `order_${paymentStatus}`,
  }),
  rejectOrderUtr: buildOperatorAction({
    action: 'reject_order_utr',
    transition: rejectUtr,
    getNotificationType: () => 'order_utr_rejected',
  }),
  recordOrderCash: buildOperatorAction({
    action: 'record_order_cash',
    transition: recordCash,
    getNotificationType: () => 'order_paid',
  }),
  markOrderRefunded: buildOperatorAction({
    action: 'mark_order_refunded',
    transition: markRefunded,
    formSchema: orderNoteFormSchema,
    getNotificationType: () => 'order_refunded',
  }),
};
