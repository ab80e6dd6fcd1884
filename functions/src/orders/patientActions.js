import { DomainError } from '@kushal/domain/common/DomainError.js';
import { cancelAsPatient } from '@kushal/domain/orders/fulfilmentTransitions.js';
import { submitUtr, switchToCash } from '@kushal/domain/orders/paymentTransitions.js';
import { buildPatientActionSchema, utrFormSchema } from '@kushal/domain/orders/schemas.js';

import { changeOrder } from './changeOrder.js';
import { notifyOrderChange } from './notifyOrderChange.js';

/**
 * Builds the callable that applies `transition` to one of the caller's orders. It succeeds with no
 * change when `isApplied(order, values)`, so that a retry after a lost response is not refused.
 */
const buildPatientAction = ({ transition, isApplied, formSchema, notificationType }) => ({
  access: 'account',
  schema: buildPatientActionSchema(formSchema?.properties),
  handle: async ({ caller, data: { orderId, ...values } }, services) => {
    const getChanges = (order, now) => {
      if (order.userId !== caller.id) throw new DomainError('not_found');
      return isApplied(order, values) ? null : transition(order, { ...values, now });
    };
    const order = await changeOrder({ orderId, getChanges }, services);
    if (order) await notifyOrderChange(order, notificationType, services);
    return {};
  },
});

export const patientActions = {
  cancelOrder: buildPatientAction({
    transition: cancelAsPatient,
    isApplied: order => order.cancellation?.cause === 'patient',
    notificationType: 'order_cancelled_by_patient',
  }),
  submitOrderUtr: buildPatientAction({
    transition: submitUtr,
    isApplied: (order, { utr }) => order.paymentRef === utr,
    formSchema: utrFormSchema,
    notificationType: 'order_utr_submitted',
  }),
  switchOrderToCash: buildPatientAction({
    transition: switchToCash,
    isApplied: order => order.payMethod === 'cod',
    notificationType: 'order_switched_to_cash',
  }),
};
