import { CELL_PARSERS } from './cellParsers.js';
import { SALT_FIELDS } from './headerNames.js';

const MAX_REPORTED_VALUE_LENGTH = 60;

const isBlank = text => !text || (text.length <= 3 && /^(?:-+|n\/?a)$/i.test(text));

/** A row that fills every numbered salt column may have more salts than the file can hold. */
const readComposition = values => {
  if (!isBlank(values.composition)) {
    const needsStrength =
      !isBlank(values.strength) && !values.composition.includes(values.strength);
    const text = needsStrength ? `${values.composition} ${values.strength}` : values.composition;
    return { text, isComplete: true };
  }
  const saltCells = SALT_FIELDS.filter(field => field in values).map(field => values[field]);
  const salts = saltCells.filter(cell => !isBlank(cell));
  return { text: salts.join(' + '), isComplete: salts.length < saltCells.length };
};

const PARSER_ENTRIES = Object.entries(CELL_PARSERS);

/**
 * Converts a table row to `{ fields }` for `buildProduct`, or to `{ error }` with a `reason`. A
 * blank cell yields no field, so it leaves a stored value unchanged.
 */
export const parsePriceListRow = ({ values, hasExtraCells }, { confirmCompositions }) => {
  if (hasExtraCells) return { error: { reason: 'extra_cells' } };

  const composition = readComposition(values);
  const fields = {};
  for (const [field, { parse, reason }] of PARSER_ENTRIES) {
    const text = field === 'composition' ? composition.text : values[field];
    if (!isBlank(text)) {
      const value = parse(text);
      if (value === null) {
        return { error: { reason, field, value: text.slice(0, MAX_REPORTED_VALUE_LENGTH) } };
      }
      if (field === 'discontinued') fields.active = (fields.active ?? true) && !value;
      else fields[field] = value;
    }
  }

  if (!fields.name && !fields.itemCode) return { error: { reason: 'missing_name' } };
  if (fields.composition) {
    fields.isCompositionComplete = composition.isComplete || confirmCompositions;
  }
  return { fields };
};
