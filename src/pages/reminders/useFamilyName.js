import { useSelector } from 'react-redux';

import { selectProfilesById } from '../../selectors/account.js';

/** Returns the name of a family member's profile, and null for the user's own. */
export const useFamilyName = profileId =>
  useSelector(state => {
    const profile = selectProfilesById(state)[profileId];
    return profile && profile.relation !== 'self' ? profile.name : null;
  });
