/** Each unit's base unit, and its size in that base unit. */
const UNITS = {
  mcg: ['mg', 0.001],
  ug: ['mg', 0.001],
  µg: ['mg', 0.001],
  μg: ['mg', 0.001],
  mg: ['mg', 1],
  g: ['mg', 1000],
  gm: ['mg', 1000],
  gram: ['mg', 1000],
  iu: ['iu', 1],
  u: ['iu', 1],
  unit: ['iu', 1],
  lacunit: ['iu', 1e5],
  millioniu: ['iu', 1e6],
  meq: ['meq', 1],
  ml: ['ml', 1],
  au: ['au', 1],
  millionspore: ['spore', 1e6],
  billionspore: ['spore', 1e9],
  millioncell: ['cell', 1e6],
  billioncell: ['cell', 1e9],
  billioncfu: ['cfu', 1e9],
};

const AMOUNT = String.raw`\d{1,3}(?:,\d{2})*(?:,\d{3})+|\d+(?:\.\d+)?|\.\d+`;
const UNIT = [
  String.raw`% ?[wv]/[wv]|%`,
  String.raw`million ?iu|lac ?units?|[mb]illion ?(?:spore|cell)s?|billion ?cfu`,
  String.raw`mcg|[uµμ]g|mg|grams?|gms?|g|i\.?u\.?|units?|u|meq|ml|au`,
].join('|');
const DENOMINATOR = String.raw` ?(?:/|per ) ?(${AMOUNT})? ?(ml|gm?|dose|spray|puff)`;

/** Captures the amount, the unit, and the denominator's amount and unit, as in "250 mg/5 ml". */
export const STRENGTH_SOURCE = `(${AMOUNT}) ?(${UNIT})(?:${DENOMINATOR})?(?![a-z])`;

const parseAmount = text => Number(text.replace(/,/g, ''));

const parsePercentage = (amount, unit) => {
  if (unit === '%w/v') return { amount: amount * 10, unit: 'mg', perUnit: 'ml' };
  if (unit === '%v/v') return { amount, unit, perUnit: 'ml' };
  return unit === '%w/w'
    ? { amount: amount * 10, unit: 'mg', perUnit: 'g' }
    : { amount, unit, perUnit: null };
};

/** Converts the captures of `STRENGTH_SOURCE`, in lower case, to `{ amount, unit, perUnit }`. */
export const parseStrength = ([amountText, unitText, perAmountText = '1', perUnitText = null]) => {
  const amount = parseAmount(amountText);
  const unitName = unitText.replace(/[ .]|s$/g, '');
  if (unitName.startsWith('%')) return parsePercentage(amount, unitName);
  const [unit, factor] = UNITS[unitName];
  return {
    amount: (amount * factor) / parseAmount(perAmountText),
    unit,
    perUnit: perUnitText === 'gm' ? 'g' : perUnitText,
  };
};

/** A bare percentage is weight in volume for a liquid, and weight in weight otherwise. */
export const resolvePercentage = (strength, isLiquid) =>
  strength.unit === '%' ? parsePercentage(strength.amount, isLiquid ? '%w/v' : '%w/w') : strength;

/** Rounds away floating-point error, so that equal strengths give equal text. */
export const formatStrengthKey = ({ amount, unit, perUnit }) =>
  `${Number(amount.toPrecision(8))}${unit}${perUnit ? `/${perUnit}` : ''}`;
