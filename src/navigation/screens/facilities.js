export const facilitiesScreens = [];
