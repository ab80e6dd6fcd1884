export const appointmentsScenarios = [];
