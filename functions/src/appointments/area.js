export const appointmentsArea = { callables: {} };
