export const seedAppointments = async () => {};
