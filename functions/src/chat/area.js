export const chatArea = { callables: {} };
