import { languageChanged } from '../reducers/settings.js';
import { selectProfilesById } from '../selectors/account.js';
import { selectUserId } from '../selectors/session.js';
import { queueDelete, queueSet, queueUpdate } from '../sync/writes.js';
import { createId } from '../utilities/createId.js';

export const changeLanguage = language => (dispatch, getState) => {
  dispatch(languageChanged(language));
  const userId = selectUserId(getState());
  if (userId) dispatch(queueUpdate('users', userId, { language }));
};

/** Saves a profile and resolves to its id. Saving a child records the guardian's consent. */
export const saveProfile =
  ({ id = createId(), name, dob, relation, sex }) =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const storedConsentAt = selectProfilesById(getState())[id]?.guardianConsentAt;
    const guardianConsentAt = relation === 'child' ? (storedConsentAt ?? Date.now()) : null;
    await dispatch(
      queueSet('profiles', id, { userId, name, dob, relation, sex, guardianConsentAt })
    );
    return id;
  };

export const deleteProfile = profileId => queueDelete('profiles', profileId);

/** Saves an address and resolves to its id. */
export const saveAddress =
  ({ id = createId(), ...fields }) =>
  async (dispatch, getState) => {
    await dispatch(queueSet('addresses', id, { ...fields, userId: selectUserId(getState()) }));
    return id;
  };

export const deleteAddress = addressId => queueDelete('addresses', addressId);
