export const CHAT_ROUTES = {
  /** The threads of a patient. */
  CHAT_THREADS: 'ChatThreads',
  /** The tab of a doctor. */
  DOCTOR_CHATS: 'DoctorChats',
  /** Params: doctorId, and patientUserId when the doctor opens it. */
  CHAT: 'Chat',
  ABUSE_REPORTS: 'AbuseReports',
};
