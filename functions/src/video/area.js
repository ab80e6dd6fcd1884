export const videoArea = { callables: {} };
