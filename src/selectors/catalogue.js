export const selectRecentSearches = state => state.catalogue.recentSearches;
