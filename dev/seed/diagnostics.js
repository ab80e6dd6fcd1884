export const seedDiagnostics = async () => {};
