export const DOSE_STATUS_STYLES = {
  taken: { icon: 'check-circle', color: 'success' },
  skipped: { icon: 'minus-circle-outline', color: 'secondaryText' },
  snoozed: { icon: 'alarm-snooze', color: 'info' },
  unanswered: { icon: 'alert-circle-outline', color: 'warning' },
  due: { icon: 'bell-ring-outline', color: 'primary' },
  soon: { icon: 'clock-outline', color: 'secondaryText' },
  upcoming: { icon: 'clock-outline', color: 'secondaryText' },
};

export const isDoseAnswered = ({ status }) => status === 'taken' || status === 'skipped';

/** A list offers its buttons from an hour before a dose until it is answered. */
export const isDoseOpen = dose => !isDoseAnswered(dose) && dose.status !== 'upcoming';
