const buildRating = (ratingSum, ratingCount) => ({
  ratingSum,
  ratingCount,
  ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount,
});

export const EMPTY_RATING = buildRating(0, 0);

/** Returns the doctor's rating fields with one more review. The integer sum keeps the mean exact. */
export const addRating = ({ ratingSum, ratingCount }, stars) =>
  buildRating(ratingSum + stars, ratingCount + 1);

export const removeRating = ({ ratingSum, ratingCount }, stars) =>
  buildRating(ratingSum - stars, ratingCount - 1);
