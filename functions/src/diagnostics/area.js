export const diagnosticsArea = { callables: {} };
