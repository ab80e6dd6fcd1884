export const remindersScreens = [];
