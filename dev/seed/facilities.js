export const seedFacilities = async () => {};
