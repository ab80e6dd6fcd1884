export const diagnosticsScenarios = [];
