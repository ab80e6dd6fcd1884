export const APPLICATION_STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  verified: { tone: 'success', icon: 'check-decagram' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  suspended: { tone: 'error', icon: 'cancel' },
};
