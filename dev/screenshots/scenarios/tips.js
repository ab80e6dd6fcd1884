export const tipsScenarios = [];
