export const ordersTasks = { app: [], account: [] };
