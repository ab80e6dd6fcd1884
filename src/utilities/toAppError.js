const REASON_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'unreachable',
  'deadline-exceeded': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The Functions SDK reports a failed connection with this code.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'not-found': 'not_found',
  'permission-denied': 'permission_denied',
  unavailable: 'unreachable',
};

/** Converts any thrown value to the serializable `{ reason, details }` that pages translate. */
export const toAppError = error => ({
  reason:
    error?.reason ?? error?.details?.reason ?? REASON_BY_FIREBASE_CODE[error?.code] ?? 'unknown',
  details: error?.details ?? {},
});

/** Like `toAppError`, and sends a thrown Error with no known reason to `crashReporter`. */
export const reportAppError = (error, crashReporter) => {
  const appError = toAppError(error);
  if (appError.reason === 'unknown' && error instanceof Error) crashReporter.reportError(error);
  return appError;
};
