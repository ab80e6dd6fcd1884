import { CartPage } from '../../pages/orders/CartPage.js';
import { CheckoutAddressPage } from '../../pages/orders/CheckoutAddressPage.js';
import { CheckoutPaymentPage } from '../../pages/orders/CheckoutPaymentPage.js';
import { DispatchBoardPage } from '../../pages/orders/DispatchBoardPage.js';
import { DispatchOrderPage } from '../../pages/orders/DispatchOrderPage.js';
import { OrderConfirmationPage } from '../../pages/orders/OrderConfirmationPage.js';
import { OrderPage } from '../../pages/orders/OrderPage.js';
import { OrdersPage } from '../../pages/orders/OrdersPage.js';
import { PackingPage } from '../../pages/orders/PackingPage.js';
import { UpiPaymentPage } from '../../pages/orders/UpiPaymentPage.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

export const ordersScreens = [
  { name: ORDER_ROUTES.CART, access: 'public', path: 'cart', getComponent: () => CartPage },
  {
    name: ORDER_ROUTES.CHECKOUT_ADDRESS,
    access: 'account',
    getComponent: () => CheckoutAddressPage,
  },
  {
    name: ORDER_ROUTES.CHECKOUT_PAYMENT,
    access: 'account',
    getComponent: () => CheckoutPaymentPage,
  },
  {
    name: ORDER_ROUTES.ORDER_CONFIRMATION,
    access: 'account',
    getComponent: () => OrderConfirmationPage,
  },
  { name: ORDER_ROUTES.ORDERS, access: 'account', path: 'orders', getComponent: () => OrdersPage },
  {
    name: ORDER_ROUTES.ORDER,
    access: 'account',
    path: 'orders/:orderId',
    getComponent: () => OrderPage,
  },
  { name: ORDER_ROUTES.UPI_PAYMENT, access: 'account', getComponent: () => UpiPaymentPage },
  { name: ORDER_ROUTES.DISPATCH_BOARD, access: 'operator', getComponent: () => DispatchBoardPage },
  { name: ORDER_ROUTES.DISPATCH_ORDER, access: 'operator', getComponent: () => DispatchOrderPage },
  { name: ORDER_ROUTES.PACKING, access: 'operator', getComponent: () => PackingPage },
];
