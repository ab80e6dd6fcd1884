import { attachLabReport } from './attachLabReport.js';
import { cancelLabRequest } from './cancelLabRequest.js';
import { completeLabRequest } from './completeLabRequest.js';
import { declineLabRequest } from './declineLabRequest.js';
import { requestLabVisit } from './requestLabVisit.js';
import { saveLabTest } from './saveLabTest.js';
import { scheduleLabRequest } from './scheduleLabRequest.js';
import { deleteUserData, exportUserData } from './userData.js';

export const diagnosticsArea = {
  callables: {
    saveLabTest,
    requestLabVisit,
    cancelLabRequest,
    scheduleLabRequest,
    completeLabRequest,
    declineLabRequest,
    attachLabReport,
  },
  exportUserData,
  deleteUserData,
};
