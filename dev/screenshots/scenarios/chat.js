export const chatScenarios = [];
