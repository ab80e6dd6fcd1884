/**
 * The rows of the callable matrix. An outcome is `allowed`, the reason for a refusal, or `ignored`
 * for a call that succeeds and changes nothing. `doctor` has the owner's share and appointments,
 * `suspendedDoctor` had them, and `otherDoctor` has none.
 */
export const EVERYONE = {
  guest: 'allowed',
  owner: 'allowed',
  otherPatient: 'allowed',
  doctor: 'allowed',
  otherDoctor: 'allowed',
  operator: 'allowed',
  suspendedDoctor: 'allowed',
  demotedOperator: 'allowed',
  deletedOperator: 'allowed',
};

/** Returns the outcomes in which each actor with an account gets `outcome`. */
export const buildOutcomes = (outcome, exceptions) => ({
  ...Object.fromEntries(Object.keys(EVERYONE).map(actor => [actor, outcome])),
  guest: 'unauthenticated',
  deletedOperator: 'unauthenticated',
  ...exceptions,
});

export const ANY_ACCOUNT = buildOutcomes('allowed');
export const OWNER = buildOutcomes('not_found', { owner: 'allowed' });
export const OWNER_OR_DOCTOR = { ...OWNER, doctor: 'allowed' };
export const OWNERS_DOCTOR = buildOutcomes('permission_denied', {
  doctor: 'allowed',
  otherDoctor: 'not_found',
});
export const ANY_DOCTOR = { ...OWNERS_DOCTOR, otherDoctor: 'allowed' };
export const OPERATOR = buildOutcomes('permission_denied', { operator: 'allowed' });
