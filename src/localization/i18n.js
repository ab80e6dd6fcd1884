import { DEFAULT_LANGUAGE } from '@kushal/domain/common/languages.js';
import { createInstance } from 'i18next';

import { bnStrings } from './bn/strings.js';
import { enStrings } from './en/strings.js';
import { hiStrings } from './hi/strings.js';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', bn: 'বাংলা', hi: 'हिन्दी' };

/** Metro evaluates an import at its first use, so only the languages in use are loaded. */
const STRING_LOADERS = { en: () => enStrings, bn: () => bnStrings, hi: () => hiStrings };

export const NAMESPACES = Object.keys(enStrings);

export const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  resources: { [DEFAULT_LANGUAGE]: enStrings },
  initAsync: false,
  returnEmptyString: false,
  // Translations are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});

const loadLanguage = language => {
  if (i18n.hasResourceBundle(language, 'common')) return;
  Object.entries(STRING_LOADERS[language]()).forEach(([namespace, strings]) => {
    i18n.addResourceBundle(language, namespace, strings);
  });
};

export const applyLanguage = language => {
  loadLanguage(language);
  if (i18n.language !== language) i18n.changeLanguage(language);
};

/** Returns `t` for code outside React, such as a notification's text. */
export const getTranslator = (language, namespace) => {
  loadLanguage(language);
  return i18n.getFixedT(language, namespace);
};

/** Translates `{ reason, details }` with the `errors.<reason>` string of any namespace. */
export const translateError = (t, { reason, details }) =>
  t([`errors.${reason}`, 'errors.unknown'], { ns: NAMESPACES, replace: details });
