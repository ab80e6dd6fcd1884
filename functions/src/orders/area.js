import { cancelUnpaidOrders } from './cancelUnpaidOrders.js';
import { operatorActions } from './operatorActions.js';
import { patientActions } from './patientActions.js';
import { placeOrder } from './placeOrder.js';
import { replaceOrderPrescription } from './replaceOrderPrescription.js';
import { deleteUserData, exportUserData } from './userData.js';

export const ordersArea = {
  callables: { placeOrder, replaceOrderPrescription, ...patientActions, ...operatorActions },
  jobs: { cancelUnpaidOrders },
  exportUserData,
  deleteUserData,
};
