import { ID_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { replacePrescription } from '@kushal/domain/orders/fulfilmentTransitions.js';
import { assertAllowed, canReplacePrescription } from '@kushal/domain/orders/orderState.js';
import { buildPatientActionSchema } from '@kushal/domain/orders/schemas.js';

import { requireOwnDocument } from '../common/documents.js';
import { changeOrder } from './changeOrder.js';
import { copyPrescription, discardOnRefusal, discardPrescription } from './copyPrescription.js';
import { notifyOrderChange } from './notifyOrderChange.js';

/** Attaches another prescription to an order whose prescription was rejected. */
export const replaceOrderPrescription = {
  access: 'account',
  schema: buildPatientActionSchema({ recordId: ID_SCHEMA }),
  handle: async ({ caller, data: { orderId, recordId } }, services) => {
    const before = await requireOwnDocument(services.firestore.doc(`orders/${orderId}`), caller.id);
    assertAllowed(canReplacePrescription(before));

    const prescription = await copyPrescription({ recordId, userId: caller.id }, services);
    const getChanges = order => replacePrescription(order, { prescription });
    const commit = changeOrder({ orderId, getChanges }, services);
    const after = await discardOnRefusal(commit, prescription, services);

    await discardPrescription(before.prescription, services);
    await notifyOrderChange(after, 'order_prescription_replaced', services);
    return { revision: after.revision };
  },
};
