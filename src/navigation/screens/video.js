export const videoScreens = [];
