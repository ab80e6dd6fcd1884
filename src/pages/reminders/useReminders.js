import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow.js';
import { selectDoseLogs, selectReminders } from '../../selectors/reminders.js';

/** Returns `{ reminders, doseLogs, now }`, for one profile when `profileId` is given. */
export const useReminders = (profileId = null) => {
  const allReminders = useSelector(selectReminders);
  const doseLogs = useSelector(selectDoseLogs);
  const now = useNow();

  return useMemo(() => {
    const reminders = allReminders.filter(
      reminder => !profileId || reminder.profileId === profileId
    );
    return { reminders, doseLogs, now };
  }, [allReminders, profileId, doseLogs, now]);
};
