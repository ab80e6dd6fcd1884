export const facilitiesScenarios = [];
