export const seedOrders = async () => {};
