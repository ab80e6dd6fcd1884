export const seedTips = async () => {};
