import { DomainError } from '@kushal/domain/common/DomainError.js';
import { cancelAsPatient } from '@kushal/domain/orders/fulfilmentTransitions.js';
import { submitUtr, switchToCash } from '@kushal/domain/orders/paymentTransitions.js';
import { buildPatientActionSchema, utrFormSchema } from '@kushal/domain/orders/schemas.js';

import { changeOrder } from './changeOrder.js';
import { notifyOrderChange } from './notifyOrderChange.js';

/** Builds the callable that applies `transition` to one of the caller's orders. */
const buildPatientAction = ({ transition, formSchema, notificationType }) => ({
  access: 'account',
  schema: buildPatientActionSchema(formSchema?.properties),
  handle: async ({ caller, data: { orderId, ...values } }, services) => {
    const getChanges = (order, now) => {
      if (order.userId !== caller.id) throw new DomainError('not_found');
      return transition(order, { ...values, now });
    };
    const order = await changeOrder({ orderId, getChanges }, services);
    await notifyOrderChange(order, notificationType, services);
    return { revision: order.revision };
  },
});

export const patientActions = {
  cancelOrder: buildPatientAction({
    transition: cancelAsPatient,
    notificationType: 'order_cancelled_by_patient',
  }),
  submitOrderUtr: buildPatientAction({
    transition: submitUtr,
    formSchema: utrFormSchema,
    notificationType: 'order_utr_submitted',
  }),
  switchOrderToCash: buildPatientAction({
    transition: switchToCash,
    notificationType: 'order_switched_to_cash',
  }),
};
