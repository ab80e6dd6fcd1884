export const appointmentsTasks = { app: [], account: [] };
