export const recordsScenarios = [];
