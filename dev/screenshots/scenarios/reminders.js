export const remindersScenarios = [];
