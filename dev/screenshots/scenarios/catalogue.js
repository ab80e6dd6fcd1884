export const catalogueScenarios = [];
