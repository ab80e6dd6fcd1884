export const seedRecords = async () => {};
