export const facilitiesArea = { callables: {} };
