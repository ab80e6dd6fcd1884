export const facilitiesTasks = { app: [], account: [] };
