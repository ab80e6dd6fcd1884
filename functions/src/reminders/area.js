import { deleteExpiredDoseLogs } from './deleteExpiredDoseLogs.js';
import { deleteUserData, exportUserData } from './userData.js';

export const remindersArea = {
  jobs: { deleteExpiredDoseLogs: { intervalMinutes: 24 * 60, run: deleteExpiredDoseLogs } },
  exportUserData,
  deleteUserData,
};
