import { IDENTIFIER_SCHEMA, SIGN_IN_CODE_SCHEMA } from '@kushal/domain/account/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildObjectSchema } from '@kushal/domain/common/schemaTypes.js';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { parseIdentifier, redeemCode } from './signInCodes.js';

/** Adds the missing phone or e-mail. Only the holder of its code learns that it is in use. */
export const addSignInIdentifier = {
  access: 'account',
  schema: buildObjectSchema({ identifier: IDENTIFIER_SCHEMA, code: SIGN_IN_CODE_SCHEMA }),
  handle: async ({ caller, data }, services) => {
    const { firestore } = services;
    const { kind, value } = parseIdentifier(data.identifier);
    await redeemCode(value, data.code, services);

    await commitWithRetry(firestore, async batch => {
      const [user, link] = await firestore.getAll(
        firestore.doc(`users/${caller.id}`),
        firestore.doc(`signInIdentifiers/${value}`)
      );
      if (user.get(kind)) throw new DomainError('identifier_kind_present');
      if (link.exists) throw new DomainError('identifier_in_use');
      batch.create(link.ref, { userId: caller.id });
      updateIfUnchanged(batch, user, { [kind]: value });
    });
  },
};
