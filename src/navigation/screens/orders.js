export const ordersScreens = [];
