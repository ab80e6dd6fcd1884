export const doctorsArea = { callables: {} };
