export const TIP_TOPICS = ['homeRemedies', 'healthyLiving', 'seniors', 'children', 'seasonal'];

/** A tip is one article in one language. */
export const getTipId = (articleId, language) => `${articleId}_${language}`;
