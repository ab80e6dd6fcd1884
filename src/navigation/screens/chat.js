import { AbuseReportsPage } from '../../pages/chat/AbuseReportsPage.js';
import { ChatPage } from '../../pages/chat/ChatPage.js';
import { ChatThreadsPage } from '../../pages/chat/ChatThreadsPage.js';
import { CHAT_ROUTES } from '../../routes/chat.js';

export const chatScreens = [
  {
    name: CHAT_ROUTES.CHAT_THREADS,
    access: 'account',
    path: 'chats',
    getComponent: () => ChatThreadsPage,
  },
  { name: CHAT_ROUTES.DOCTOR_CHATS, access: 'doctor', getComponent: () => ChatThreadsPage },
  { name: CHAT_ROUTES.CHAT, access: 'account', getComponent: () => ChatPage },
  { name: CHAT_ROUTES.ABUSE_REPORTS, access: 'operator', getComponent: () => AbuseReportsPage },
];
