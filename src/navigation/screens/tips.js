export const tipsScreens = [];
