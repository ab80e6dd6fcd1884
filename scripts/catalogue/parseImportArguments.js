import { parseArgs } from 'node:util';

import { CELL_PARSERS } from '../../functions/src/catalogue/priceList/cellParsers.js';
import { formatImportError } from './errorMessages.js';

export const USAGE = `Usage: npm run catalogue:import -- FILE [options]

Imports a CSV or XLSX price list into the emulators of "npm run dev", or into --project.

  --dry-run               Print the products and refused rows as JSON. Needs no server.
  --project ID            Write to this Firebase project, with Application Default Credentials.
  --default-stock N       Stock of a new product whose row has none (default 0).
  --default-discount N    Discount in percent of a new product whose row has none (default 0).
  --confirm-compositions  Treat a row that fills every numbered salt column as complete.
  --help                  Print this text.`;

const OPTIONS = {
  'dry-run': { type: 'boolean', default: false },
  project: { type: 'string' },
  'default-stock': { type: 'string', default: '0' },
  'default-discount': { type: 'string', default: '0' },
  'confirm-compositions': { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
};

const parseDefault = (field, value) => {
  const { parse, reason } = CELL_PARSERS[field];
  const number = parse(value);
  if (number === null) throw new Error(formatImportError({ reason, value }));
  return number;
};

/** Parses the command's arguments. Throws an error whose message tells the user what to fix. */
export const parseImportArguments = args => {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1 && !values.help) throw new Error(USAGE);
  return {
    filePath: positionals[0],
    isHelp: values.help,
    isDryRun: values['dry-run'],
    projectId: values.project,
    confirmCompositions: values['confirm-compositions'],
    defaults: {
      stock: parseDefault('stock', values['default-stock']),
      discountPct: parseDefault('discountPct', values['default-discount']),
    },
  };
};
