export const STAGE_STYLES = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  scheduled: { tone: 'info', icon: 'calendar-check' },
  done: { tone: 'primary', icon: 'flask-outline' },
  reported: { tone: 'success', icon: 'file-check-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

/** Returns the request's status, or `reported` once its report has been attached. */
export const getRequestStage = ({ status, reportRecordId }) =>
  reportRecordId ? 'reported' : status;

export const formatVisitTime = ({ date, time }, { formatDay, formatClockTime }) =>
  time ? `${formatDay(date)}, ${formatClockTime(time)}` : formatDay(date);
