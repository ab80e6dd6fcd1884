import { parseComposition } from './composition.js';
import { parseDosageForm } from './dosageForms.js';
import { parsePack } from './packs.js';
import { formatStrengthKey, resolvePercentage } from './strengths.js';

/** `buildCompositionKey` for a caller that has already parsed the dosage form and the pack. */
export const joinCompositionKey = ({ composition, dosageForm, packUnit }) => {
  const ingredients = parseComposition(composition);
  if (!ingredients || !dosageForm?.route) return null;

  const isInsulin = ingredients.some(({ salt }) => salt.includes('insulin'));
  if (isInsulin && dosageForm.devices.length !== 1) return null;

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
export const buildCompositionKey = ({
  name,
  composition,
  packLabel,
  isCompositionComplete = true,
}) => {
  if (!isCompositionComplete || !composition) return null;
  const dosageForm = parseDosageForm({ name, packLabel, composition });
  const { packUnit } = parsePack({ packLabel: packLabel ?? '', form: dosageForm?.form });
  return joinCompositionKey({ composition, dosageForm, packUnit });
};
