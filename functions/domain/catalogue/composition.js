import { memoize } from '../common/memoize.js';
import { collapseWhitespace, normalizeDigits } from '../common/normalize.js';
import { removeFormWords } from './dosageForms.js';
import { normalizeSaltName } from './saltNames.js';
import { parseStrength, STRENGTH_SOURCE } from './strengths.js';

const STRENGTHS = new RegExp(STRENGTH_SOURCE, 'gi');
const BRACKETED_STRENGTHS = new RegExp(String.raw` ?\( ?(${STRENGTH_SOURCE}) ?\)`, 'gi');

/** Matches "each 5 ml contains" and a final "per 5 ml": a volume that applies to every salt. */
const SHARED_VOLUME = /^each ([\d.]+)? ?ml (?:contains)?:?| (?:per|in each|in) ([\d.]+)? ?ml$/;

const applyVolume = (strength, volume) =>
  strength.perUnit || strength.unit === '%'
    ? strength
    : { ...strength, amount: strength.amount / volume, perUnit: 'ml' };

const isValidIngredient = ({ salt, strength }) =>
  salt !== null && strength.amount > 0 && Number.isFinite(strength.amount);

/**
 * Parses a composition to `[{ salt, strength }]`, where each salt precedes its strength. Returns
 * null when any salt has no strength or any strength has no salt.
 */
export const parseComposition = memoize(composition => {
  const fullText = collapseWhitespace(normalizeDigits(composition)).toLowerCase();
  const volumeMatch = fullText.match(SHARED_VOLUME);
  const text = removeFormWords(fullText.replace(SHARED_VOLUME, ''));

  const ingredients = [];
  let saltStart = 0;
  for (const match of text.matchAll(STRENGTHS)) {
    const saltText = text.slice(saltStart, match.index);
    const strength = parseStrength(match.slice(1));
    ingredients.push({
      // A digit before the match means that the amount is cut, as in "2,5 mg".
      salt: /\d[,.]$/.test(saltText) ? null : normalizeSaltName(saltText),
      strength: volumeMatch
        ? applyVolume(strength, Number(volumeMatch[1] ?? volumeMatch[2] ?? 1))
        : strength,
    });
    saltStart = match.index + match[0].length;
  }

  const hasUnparsedText = /[^\s().,;+]/.test(text.slice(saltStart));
  const isValid = ingredients.length > 0 && ingredients.every(isValidIngredient);
  return isValid && !hasUnparsedText ? ingredients : null;
});

/** Rewrites "Amoxycillin  (500mg) , Lactobacillus (NA)" as "Amoxycillin 500 mg + Lactobacillus". */
export const formatComposition = memoize(composition =>
  collapseWhitespace(
    collapseWhitespace(composition)
      .replace(/\) ?, ?(?=[a-z])/gi, ') + ')
      .replace(/\(NA\)/gi, '')
      .replace(BRACKETED_STRENGTHS, ' $1')
      .replace(STRENGTHS, strength => strength.replace(/(\d)(?=[a-zµμ])/gi, '$1 '))
      .replace(/\+/g, ' + ')
  )
);
