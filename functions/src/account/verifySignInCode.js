import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { IDENTIFIER_SCHEMA, SIGN_IN_CODE_SCHEMA } from '@kushal/domain/account/schemas.js';
import { buildObjectSchema, LANGUAGE_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { HOUR_MS } from '@kushal/domain/common/time.js';

import { commitWithRetry } from '../common/commitWithRetry.js';
import { getDocument } from '../common/documents.js';
import { createSessionToken } from './createSessionToken.js';
import { parseIdentifier, redeemCode } from './signInCodes.js';

/** Returns the id of the identifier's user, whose language becomes the device's. */
const findOrCreateUser = ({ kind, value }, language, { firestore, clock }) =>
  commitWithRetry(firestore, async batch => {
    const identifierReference = firestore.doc(`signInIdentifiers/${value}`);
    const link = await getDocument(identifierReference);
    if (link) {
      batch.update(firestore.doc(`users/${link.userId}`), { language });
      return link.userId;
    }

    const userReference = firestore.collection('users').doc();
    const userId = userReference.id;
    batch.create(identifierReference, { userId });
    batch.create(userReference, {
      authId: userId,
      role: 'patient',
      phone: null,
      email: null,
      [kind]: value,
      language,
      createdAt: clock.now(),
      consentedAt: null,
    });
    batch.create(firestore.doc(`profiles/${buildSelfProfileId(userId)}`), {
      userId,
      name: '',
      dob: null,
      relation: 'self',
      sex: null,
      guardianConsentAt: null,
    });
    return userId;
  });

export const verifySignInCode = {
  access: 'public',
  schema: buildObjectSchema({
    identifier: IDENTIFIER_SCHEMA,
    code: SIGN_IN_CODE_SCHEMA,
    language: LANGUAGE_SCHEMA,
  }),
  // An IP address gets 60 codes an hour, with 5 attempts each.
  rateLimit: { limit: 300, windowMs: HOUR_MS },
  handle: async ({ data }, services) => {
    const identifier = parseIdentifier(data.identifier);
    await redeemCode(identifier.value, data.code, services);
    return createSessionToken(
      await findOrCreateUser(identifier, data.language, services),
      services
    );
  },
};
