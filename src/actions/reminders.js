import {
  buildReminder,
  editReminder,
  setReminderActive,
} from '@kushal/domain/reminders/buildReminder.js';
import { SNOOZE_MS } from '@kushal/domain/reminders/limits.js';

import { selectDoseLogs, selectRemindersById } from '../selectors/reminders.js';
import { selectUserId } from '../selectors/session.js';
import { queueDelete, queueSet, queueUpdate } from '../sync/writes.js';
import { createId } from '../utilities/createId.js';

const storeReminder = ({ id, ...fields }) => queueSet('reminders', id, fields);

/** Creates the reminder `id` from valid `form` values, or edits it when it exists. */
export const saveReminder =
  ({ id = createId(), form }) =>
  (dispatch, getState) => {
    const state = getState();
    const reminder = selectRemindersById(state)[id];
    const now = Date.now();
    return dispatch(
      storeReminder(
        reminder
          ? editReminder({ reminder, form, doseLogs: selectDoseLogs(state), now })
          : buildReminder({ id, userId: selectUserId(state), form, now })
      )
    );
  };

export const changeReminderActive = (reminder, active) => (dispatch, getState) => {
  const doseLogs = selectDoseLogs(getState());
  return dispatch(
    storeReminder(setReminderActive({ reminder, active, doseLogs, now: Date.now() }))
  );
};

/** Like `saveReminder`, and resumes the reminder `id` when it exists but is paused. */
export const startCourse =
  ({ id, form }) =>
  async (dispatch, getState) => {
    await dispatch(saveReminder({ id, form }));
    const reminder = selectRemindersById(getState())[id];
    if (reminder?.active === false) await dispatch(changeReminderActive(reminder, true));
  };

export const saveTabletCount = ({ id, supply }, tabletCount) =>
  queueUpdate('reminders', id, { supply: { ...supply, tabletCount, countedAt: Date.now() } });

export const deleteReminder = reminderId => queueDelete('reminders', reminderId);

export const deleteProfileReminders = profileId => (dispatch, getState) =>
  Promise.all(
    Object.values(selectRemindersById(getState()))
      .filter(reminder => reminder.profileId === profileId)
      .map(({ id }) => dispatch(deleteReminder(id)))
  );

/** Records `status` (taken, skipped or snoozed) for each of `doses`. */
export const answerDoses = (doses, status) => dispatch => {
  const answeredAt = Date.now();
  const snoozedUntil = status === 'snoozed' ? answeredAt + SNOOZE_MS : null;
  return Promise.all(
    doses.map(({ id, reminder: { userId, id: reminderId }, date, time }) =>
      dispatch(
        queueSet('doseLogs', id, {
          userId,
          reminderId,
          date,
          time,
          status,
          answeredAt,
          snoozedUntil,
        })
      )
    )
  );
};

export const undoAnswer = dose => queueDelete('doseLogs', dose.id);
