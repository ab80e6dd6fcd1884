export const tipsArea = { callables: {} };
