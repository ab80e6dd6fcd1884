import { deleteIncompleteUploads } from './deleteIncompleteUploads.js';
import { deleteRecord } from './deleteRecord.js';
import { revokeShare } from './revokeShare.js';
import { deleteUserData, exportUserData } from './userData.js';

export const recordsArea = {
  callables: { deleteRecord, revokeShare },
  jobs: { deleteIncompleteUploads: { intervalMinutes: 60, run: deleteIncompleteUploads } },
  exportUserData,
  deleteUserData,
};
