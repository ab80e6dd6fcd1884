export const seedCatalogue = async () => {};
