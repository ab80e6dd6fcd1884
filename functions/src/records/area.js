import { deleteIncompleteUploads } from './deleteIncompleteUploads.js';
import { deleteUserData, exportUserData } from './userData.js';

export const recordsArea = {
  jobs: { deleteIncompleteUploads: { intervalMinutes: 60, run: deleteIncompleteUploads } },
  exportUserData,
  deleteUserData,
};
