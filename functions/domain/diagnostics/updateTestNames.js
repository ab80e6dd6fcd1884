/**
 * Returns the index of `{ testKey, name, labCount }` after the lab test `before` (null when new)
 * becomes `after`. It lists the names that have an active test, the most widely offered first.
 */
export const updateTestNames = (tests, { before, after }) => {
  const entries = new Map(tests.map(entry => [entry.testKey, entry]));
  const addToLabCount = ({ testKey, name }, increment) => {
    const entry = entries.get(testKey) ?? { testKey, name, labCount: 0 };
    const labCount = entry.labCount + increment;
    if (labCount > 0) entries.set(testKey, { ...entry, labCount });
    else entries.delete(testKey);
  };
  if (before?.active) addToLabCount(before, -1);
  if (after.active) addToLabCount(after, 1);
  return [...entries.values()].sort(
    (first, second) => second.labCount - first.labCount || first.name.localeCompare(second.name)
  );
};
