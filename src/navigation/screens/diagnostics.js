export const diagnosticsScreens = [];
