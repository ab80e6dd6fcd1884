export const catalogueArea = { callables: {} };
