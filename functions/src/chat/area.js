import {
  blockSchema,
  chatReportSchema,
  participantsSchema,
  reportResolutionSchema,
} from '@kushal/domain/chat/schemas.js';
import { HOUR_MS } from '@kushal/domain/common/time.js';

import { handleMessageCreation } from './handleMessageCreation.js';
import { markThreadRead } from './markThreadRead.js';
import { reportChat } from './reportChat.js';
import { resolveAbuseReport } from './resolveAbuseReport.js';
import { setThreadBlocked } from './setThreadBlocked.js';
import { deleteUserData, exportUserData } from './userData.js';

export const chatArea = {
  callables: {
    markThreadRead: { access: 'account', schema: participantsSchema, handle: markThreadRead },
    setThreadBlocked: { access: 'account', schema: blockSchema, handle: setThreadBlocked },
    reportChat: {
      access: 'account',
      schema: chatReportSchema,
      rateLimit: { limit: 20, windowMs: HOUR_MS },
      handle: reportChat,
    },
    resolveAbuseReport: {
      access: 'operator',
      schema: reportResolutionSchema,
      handle: resolveAbuseReport,
    },
  },
  triggers: {
    updateChatThread: { document: 'messages/{messageId}', handleCreation: handleMessageCreation },
  },
  exportUserData,
  deleteUserData,
};
