import { addSignInIdentifier } from './addSignInIdentifier.js';
import { completeSignUp } from './completeSignUp.js';
import { getSignInOptions } from './getSignInOptions.js';
import { markNotificationsRead } from './markNotificationsRead.js';
import { refreshSession } from './refreshSession.js';
import { requestSignInCode } from './requestSignInCode.js';
import { saveServiceAreas } from './saveServiceAreas.js';
import { deleteUserData, exportUserData } from './userData.js';
import { verifySignInCode } from './verifySignInCode.js';

export const accountArea = {
  callables: {
    addSignInIdentifier,
    completeSignUp,
    getSignInOptions,
    markNotificationsRead,
    refreshSession,
    requestSignInCode,
    saveServiceAreas,
    verifySignInCode,
  },
  exportUserData,
  deleteUserData,
};
