export const appointmentsScreens = [];
