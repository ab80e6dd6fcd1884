export const doctorsScreens = [];
