import { createSelector } from '@reduxjs/toolkit';

import { createDocumentsSelector } from './replica.js';

export const selectProfilesById = createDocumentsSelector('profiles');

const isSelf = profile => profile.relation === 'self';

/** The self profile, then the family by name. */
export const selectProfiles = createSelector([selectProfilesById], profilesById =>
  Object.values(profilesById).sort(
    (first, second) => isSelf(second) - isSelf(first) || first.name.localeCompare(second.name)
  )
);

export const selectSelfProfile = state => selectProfiles(state).find(isSelf) ?? null;

export const selectAddressesById = createDocumentsSelector('addresses');

export const selectAddresses = createSelector([selectAddressesById], addressesById =>
  Object.values(addressesById).sort((first, second) => first.label.localeCompare(second.label))
);
