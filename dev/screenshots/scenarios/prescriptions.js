export const prescriptionsScenarios = [];
