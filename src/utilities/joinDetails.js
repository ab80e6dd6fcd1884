/** Joins the non-empty `details` into one line. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
