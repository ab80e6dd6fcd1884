export const recordsScreens = [];
