export const ORDER_ROUTES = {
  CART: 'Cart',
  ORDERS: 'Orders',
  /** Params: orderId. */
  ORDER: 'Order',
  DISPATCH_BOARD: 'DispatchBoard',
};
