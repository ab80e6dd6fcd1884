export const VIDEO_ROUTES = {
  /** Params: appointmentId. */
  VIDEO_VISIT: 'VideoVisit',
};
