export const doctorsScenarios = [];
