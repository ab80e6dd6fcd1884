import { randomInt } from 'node:crypto';

import {
  RESEND_DELAY_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@kushal/domain/account/constants.js';
import { normalizeIdentifier } from '@kushal/domain/account/normalizeIdentifier.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { DAY_MS } from '@kushal/domain/common/time.js';

import {
  commitWithRetry,
  updateIfUnchanged,
  upsertIfUnchanged,
} from '../common/commitWithRetry.js';
import { computeKeyedHash } from '../common/computeKeyedHash.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 15;

/** Returns `{ kind, value }`. Throws `invalid_identifier` for any other text. */
export const parseIdentifier = text => {
  const identifier = normalizeIdentifier(text);
  if (!identifier) throw new DomainError('invalid_identifier');
  return identifier;
};

export const getCodeReference = (identifier, services) =>
  services.firestore.doc(`signInCodes/${computeKeyedHash(identifier, services)}`);

const hashCode = (identifier, code, services) =>
  computeKeyedHash(`${identifier}:${code}`, services);

/** Returns the times of the failures in the last 24 hours, across codes. */
const listFailureTimes = (snapshot, now) =>
  (snapshot.get('failureTimes') ?? []).filter(time => now - time < DAY_MS);

const assertNotLocked = failureTimes => {
  if (failureTimes.length >= MAX_FAILURES_PER_DAY) throw new DomainError('identifier_locked');
};

/** Replaces the code of `identifier` with a random one, and returns it. Only its hash is stored. */
export const issueCode = (identifier, services) =>
  commitWithRetry(services.firestore, async batch => {
    const now = services.clock.now();
    const snapshot = await getCodeReference(identifier, services).get();
    const failureTimes = listFailureTimes(snapshot, now);
    assertNotLocked(failureTimes);
    if (snapshot.get('codeHash') && now - snapshot.get('issuedAt') < RESEND_DELAY_MS) {
      throw new DomainError('resend_too_soon');
    }

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const fields = {
      codeHash: hashCode(identifier, code, services),
      issuedAt: now,
      attemptCount: 0,
      failureTimes,
      expireAt: new Date(now + 2 * DAY_MS),
    };
    upsertIfUnchanged(batch, snapshot, fields);
    return code;
  });

export const revokeCode = (identifier, services) =>
  getCodeReference(identifier, services).update({ codeHash: null });

/**
 * Consumes the code of `identifier`, or throws. The outcome of a guess is known only after its
 * attempt is committed, so concurrent guesses cannot exceed the limit.
 */
export const redeemCode = async (identifier, code, services) => {
  const isCorrect = await commitWithRetry(services.firestore, async batch => {
    const now = services.clock.now();
    const snapshot = await getCodeReference(identifier, services).get();
    const failureTimes = listFailureTimes(snapshot, now);
    assertNotLocked(failureTimes);
    const { codeHash, issuedAt, attemptCount } = snapshot.data() ?? {};
    if (!codeHash || now - issuedAt >= SIGN_IN_CODE_LIFETIME_MS)
      throw new DomainError('code_expired');
    if (attemptCount >= MAX_ATTEMPTS_PER_CODE) throw new DomainError('code_attempts_exceeded');

    const isMatch = codeHash === hashCode(identifier, code, services);
    const failure = { attemptCount: attemptCount + 1, failureTimes: [...failureTimes, now] };
    updateIfUnchanged(batch, snapshot, isMatch ? { codeHash: null } : failure);
    return isMatch;
  });
  if (!isCorrect) throw new DomainError('code_incorrect');
};
