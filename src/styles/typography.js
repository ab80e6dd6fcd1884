const BODY_FAMILIES = { en: 'HindSiliguri', bn: 'HindSiliguri', hi: 'Hind' };

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 34;

/** A word of this many characters fills a row's text column at a font scale of 1. */
const COLUMN_CHARACTER_COUNT = 24;
const MIN_LONG_WORD_FONT_SCALE = 1.25;

/** Longer text is a paragraph, which has the page's whole width. */
const MAX_LABEL_LENGTH = 80;

/** An e-mail address is not one word: it wraps, and the sentence around it stays large. */
const LONG_WORD_PATTERN = /[a-z]{15,}/gi;

const VARIANTS = {
  title: { fontSize: 24, isHeading: true },
  heading: { fontSize: 20, isHeading: true },
  subheading: { fontSize: 17, isHeading: true },
  amount: { fontSize: 26, weight: 'Bold' },
  emphasis: { fontSize: 19, weight: 'SemiBold' },
  reading: { fontSize: 18, weight: 'Regular' },
  strong: { fontSize: 16, weight: 'SemiBold' },
  body: { fontSize: 16, weight: 'Regular' },
  captionStrong: { fontSize: 14, weight: 'SemiBold' },
  caption: { fontSize: 14, weight: 'Regular' },
  label: { fontSize: 13, weight: 'SemiBold' },
};

/** The letters of each script. They leave out the danda, which both scripts use. */
const SCRIPT_PATTERNS = { bn: /[\u0985-\u09b9]/, hi: /[\u0904-\u0939]/ };

/**
 * Returns the language whose font has the letters of `text`, preferring `appLanguage`. A name, a
 * message or a review can be in any script.
 */
export const getFontLanguage = (text, appLanguage) => {
  if (typeof text !== 'string' || SCRIPT_PATTERNS[appLanguage]?.test(text)) return appLanguage;
  return ['bn', 'hi'].find(language => SCRIPT_PATTERNS[language].test(text)) ?? appLanguage;
};

/** Returns the text style of `variant`. Bengali and Hindi lines are taller, for stacked marks. */
export const getTextStyle = (variant, language) => {
  const { fontSize, isHeading, weight = 'Bold' } = VARIANTS[variant];
  const isLatin = language === 'en';
  return {
    fontFamily: isHeading && isLatin ? 'Bitter-SemiBold' : `${BODY_FAMILIES[language]}-${weight}`,
    fontSize,
    lineHeight: Math.round(fontSize * (isLatin ? 1.4 : 1.55)),
  };
};

const getLongWordFontScale = text => {
  const isLabel = typeof text === 'string' && text.length <= MAX_LABEL_LENGTH;
  const longWords = isLabel && text.match(LONG_WORD_PATTERN);
  if (!longWords) return MAX_FONT_SCALE;
  const wordLength = Math.max(...longWords.map(word => word.length));
  return Math.max(MIN_LONG_WORD_FONT_SCALE, COLUMN_CHARACTER_COUNT / wordLength);
};

/**
 * Body text doubles with the system's setting. A large variant, or a `text` with a word as long as
 * "Hydrochlorothiazide", stops sooner, so that the word fits a line.
 */
export const getMaxFontScale = (variant, text) =>
  Math.min(getLongWordFontScale(text), MAX_SCALED_FONT_SIZE / VARIANTS[variant].fontSize);

export const isHeadingVariant = variant => Boolean(VARIANTS[variant].isHeading);
