import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { signUpFormSchema } from '@kushal/domain/account/schemas.js';

/** Records consent to the privacy notice, and names the self profile. */
export const completeSignUp = {
  access: 'account',
  schema: signUpFormSchema,
  handle: async ({ caller, data }, { firestore, clock }) => {
    const batch = firestore.batch();
    batch.update(firestore.doc(`users/${caller.id}`), {
      consentedAt: caller.consentedAt ?? clock.now(),
    });
    batch.update(firestore.doc(`profiles/${buildSelfProfileId(caller.id)}`), { name: data.name });
    await batch.commit();
  },
};
