import { parseComposition } from './composition.js';
import { parseDosageForm } from './dosageForms.js';
import { parsePack } from './packs.js';
import { formatStrengthKey, resolvePercentage } from './strengths.js';

/** Matches the strengths that a name lists, as in "Ulcikit 20mg/500mg/750mg". */
const LISTED_STRENGTHS = /\d ?(?:mg|mcg)(?: ?\/ ?[\d.]+ ?(?:mg|mcg))+/i;

const countListedStrengths = name => name.match(LISTED_STRENGTHS)?.[0].split('/').length ?? 0;

/** A premix's "30%" is a ratio, which does not tell 40 IU/ml from 100 IU/ml. */
const isInsulinSpecified = (ingredients, { devices }) =>
  devices.length === 1 && ingredients.every(({ strength }) => strength.unit === 'iu');

/** `buildCompositionKey` for a caller that has already parsed the dosage form and the pack. */
export const joinCompositionKey = ({ name, composition, dosageForm, packUnit }) => {
  const ingredients = parseComposition(composition);
  if (!ingredients || !dosageForm?.route || dosageForm.type === 'kit') return null;
  if (countListedStrengths(name) > ingredients.length) return null;

  const isInsulin = ingredients.some(({ salt }) => salt.includes('insulin'));
  if (isInsulin && !isInsulinSpecified(ingredients, dosageForm)) return null;

  const isLiquid = dosageForm.isLiquid || packUnit === 'ml' || isInsulin;
  const strengths = ingredients.map(({ strength }) => resolvePercentage(strength, isLiquid));
  if (isLiquid && strengths.some(({ perUnit }) => perUnit === null)) return null;

  return [
    ingredients
      .map(({ salt }, index) => `${salt} ${formatStrengthKey(strengths[index])}`)
      .sort()
      .join('+'),
    [dosageForm.route, dosageForm.type, ...(isInsulin ? dosageForm.devices : [])].join(' '),
    dosageForm.releaseTypes.join('+') || 'plain',
  ].join('|');
};

/**
 * Returns a key that is equal for products with the same salts, strengths, dosage form, route and
 * release type, such as "metformin 500mg|oral tablet|sr". Returns null when any of them is
 * uncertain, because a wrong match would suggest an unsafe substitute.
 */
export const buildCompositionKey = product => {
  const { name = '', composition, isCompositionComplete = true } = product;
  if (!isCompositionComplete || !composition) return null;
  const packLabel = product.packLabel ?? '';
  const dosageForm = parseDosageForm({ name, packLabel, composition });
  const { packUnit } = parsePack({ packLabel, form: dosageForm?.form });
  return joinCompositionKey({ name, composition, dosageForm, packUnit });
};
