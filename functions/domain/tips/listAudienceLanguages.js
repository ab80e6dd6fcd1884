import { DEFAULT_LANGUAGE, LANGUAGES } from '../common/languages.js';

/**
 * Returns the readers' languages that are shown an article's version in `language`. The English
 * version also serves each language that is not in `publishedLanguages`.
 */
export const listAudienceLanguages = (language, publishedLanguages) => {
  if (!publishedLanguages.includes(language)) return [];
  if (language !== DEFAULT_LANGUAGE) return [language];
  return LANGUAGES.filter(other => other === language || !publishedLanguages.includes(other));
};
