export const catalogueScreens = [];
