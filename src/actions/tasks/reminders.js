export const remindersTasks = { app: [], account: [] };
