import { createSelector } from '@reduxjs/toolkit';

import { selectProfilesById } from './account.js';
import { createDocumentsSelector, selectReplicaTime } from './replica.js';
import { selectLanguage } from './settings.js';

export const selectRemindersById = createDocumentsSelector('reminders');

/** Dose logs by dose id. */
export const selectDoseLogs = createDocumentsSelector('doseLogs');

/** Active reminders first, then by name. Those of a deleted profile are left out. */
export const selectReminders = createSelector(
  [selectRemindersById, selectProfilesById],
  (remindersById, profilesById) =>
    Object.values(remindersById)
      .filter(({ profileId }) => profilesById[profileId])
      .sort(
        (first, second) => second.active - first.active || first.label.localeCompare(second.label)
      )
);

/** False until this phone has received the account's reminders once. */
export const selectHasLoadedReminders = state =>
  ['profiles', 'reminders'].every(name => selectReplicaTime(state, name) !== null);

export const selectConfirmedAppointments = state => state.reminders.appointments;

/** What keeps notifications from arriving on time: notifications, exactAlarms or battery. */
export const selectRestrictions = state => state.reminders.restrictions;

export const selectHasSchedulingFailed = state => state.reminders.hasSchedulingFailed;

export const selectHasAskedPermission = state => state.reminders.hasAskedPermission;

export const selectHidesMedicineNames = state => state.reminders.hidesMedicineNames;

/** Everything in the store that the pending triggers and their text depend on. */
export const selectNotificationSources = createSelector(
  [
    selectReminders,
    selectDoseLogs,
    selectConfirmedAppointments,
    selectProfilesById,
    selectLanguage,
    selectHidesMedicineNames,
  ],
  (reminders, doseLogs, appointments, profilesById, language, hidesMedicineNames) => ({
    reminders,
    doseLogs,
    appointments,
    profilesById,
    language,
    hidesMedicineNames,
  })
);
