export const ordersScenarios = [];
