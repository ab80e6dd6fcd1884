export const seedReminders = async () => {};
