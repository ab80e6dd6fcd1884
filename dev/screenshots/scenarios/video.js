export const videoScenarios = [];
