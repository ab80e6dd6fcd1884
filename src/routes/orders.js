export const ORDER_ROUTES = {
  /** Params: refusalReason? of the last order attempt, savedRecordId? from the record form. */
  CART: 'Cart',
  CHECKOUT_ADDRESS: 'CheckoutAddress',
  /** Params: addressId. */
  CHECKOUT_PAYMENT: 'CheckoutPayment',
  /** Params: order, isReplay. */
  ORDER_CONFIRMATION: 'OrderConfirmation',
  ORDERS: 'Orders',
  /** Params: orderId, savedRecordId? from the record form. */
  ORDER: 'Order',
  /** Params: orderId. */
  UPI_PAYMENT: 'UpiPayment',
  DISPATCH_BOARD: 'DispatchBoard',
  /** Params: orderId. */
  DISPATCH_ORDER: 'DispatchOrder',
  /** Params: order, at the revision that the operator saw. */
  PACKING: 'Packing',
};
