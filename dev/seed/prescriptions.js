export const seedPrescriptions = async () => {};
