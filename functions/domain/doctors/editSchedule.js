const SESSION_KEYS = ['startTime', 'endTime', 'durationMin', 'mode', 'emergency'];

/** Identifies a weekly session regardless of its weekday, or an exception. */
export const getEntryKey = entry =>
  ['date', 'endDate', ...SESSION_KEYS].map(key => entry[key] ?? '').join('/');

/** Merges template entries that differ only in their weekday into one with `weekdays`. */
export const groupWeeklySessions = template => {
  const groupsByKey = new Map();
  for (const { weekday, ...session } of template) {
    const key = getEntryKey(session);
    const weekdays = [...(groupsByKey.get(key)?.weekdays ?? []), weekday].sort();
    groupsByKey.set(key, { ...session, weekdays });
  }
  return [...groupsByKey.keys()].sort().map(key => groupsByKey.get(key));
};

/** Returns `schedule` without `entry`: a weekly group with `weekdays`, or an exception. */
export const removeScheduleEntry = ({ template, exceptions }, entry) => {
  const isOtherEntry = other => getEntryKey(other) !== getEntryKey(entry);
  return { template: template.filter(isOtherEntry), exceptions: exceptions.filter(isOtherEntry) };
};

/**
 * Returns `schedule` with `entry`. An identical entry is replaced, so that a save can be repeated
 * after its response was lost.
 */
export const addScheduleEntry = ({ template, exceptions }, { weekdays, ...entry }) => {
  const isOtherEntry = other => getEntryKey(other) !== getEntryKey(entry);
  if (!weekdays) return { template, exceptions: [...exceptions.filter(isOtherEntry), entry] };

  const keptSessions = template.filter(
    other => isOtherEntry(other) || !weekdays.includes(other.weekday)
  );
  const addedSessions = weekdays.map(weekday => ({ ...entry, weekday }));
  return { template: [...keptSessions, ...addedSessions], exceptions };
};
