export const CHAT_ROUTES = {
  /** The threads of a patient. */
  CHAT_THREADS: 'ChatThreads',
  /** The tab of a doctor. */
  DOCTOR_CHATS: 'DoctorChats',
  /** Params: doctorId. From a doctor also patientUserId, and appointmentId? and patientName?. */
  CHAT: 'Chat',
  ABUSE_REPORTS: 'AbuseReports',
};
