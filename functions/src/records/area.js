export const recordsArea = { callables: {} };
