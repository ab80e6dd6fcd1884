export const prescriptionsScreens = [];
