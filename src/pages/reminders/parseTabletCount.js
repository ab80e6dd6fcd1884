import { parseDecimal } from '../../utilities/parseDecimal.js';

/** Returns the number in `text`, null when it is blank, or the text itself for the schema to refuse. */
export const parseTabletCount = text =>
  text.trim() === '' ? null : (parseDecimal(text.replace(',', '.')) ?? text);
