export const inventoryScreens = [];
