/** Returns the id of the profile that stands for the account's owner. The rules repeat its form. */
export const buildSelfProfileId = userId => `${userId}_self`;

/** Returns what a doctor or an operator, who never reads a profile, may know of a patient. */
export const copyPatient = ({ name, dob, sex }) => ({ name, dob, sex });
