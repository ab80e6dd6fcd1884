export const remindersArea = { callables: {} };
