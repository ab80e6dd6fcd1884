export const ordersArea = { callables: {} };
