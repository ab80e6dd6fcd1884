const BODY_FAMILIES = { en: 'HindSiliguri', bn: 'HindSiliguri', hi: 'Hind' };

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 34;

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

/** Body text doubles with the system's setting. Large text stops sooner, so that a word fits a line. */
export const getMaxFontScale = variant =>
  Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / VARIANTS[variant].fontSize);

export const isHeadingVariant = variant => Boolean(VARIANTS[variant].isHeading);
