export const inventoryScenarios = [];
