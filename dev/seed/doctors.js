export const seedDoctors = async () => {};
