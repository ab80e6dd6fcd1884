export const selectLanguage = state => state.settings.language;

export const selectIsOnboarded = state => state.settings.isOnboarded;

/** The chosen `{ pinCode, locality, lat, lng }`, or null. */
export const selectArea = state => state.settings.area;

/** The `{ lat, lng }` to measure distances from, or null when it is unknown. */
export const selectUserPosition = state => (selectArea(state)?.lat ? selectArea(state) : null);
