export const accountArea = { callables: {} };
