import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { formatImportError } from './catalogue/errorMessages.js';
import { generateDryRunJson } from './catalogue/generateDryRunJson.js';
import { parseImportArguments, USAGE } from './catalogue/parseImportArguments.js';
import { readPriceList } from '../functions/src/catalogue/priceList/readPriceList.js';

/** Holds a workbook of about 400,000 rows. */
const MAX_EXPANDED_BYTES = 200 * 1024 * 1024;

const printProgress = (step, doneCount, totalCount) => {
  const lineEnd = process.stderr.isTTY && doneCount < totalCount ? '\r' : '\n';
  process.stderr.write(`${step} ${doneCount} of ${totalCount}${lineEnd}`);
};

const printColumns = ({ columns, sheetName }) => {
  const mappings = columns.map(({ header, field }) => `${header} -> ${field ?? '(ignored)'}`);
  if (sheetName) console.error(`Sheet: ${sheetName}`);
  console.error(`Columns: ${mappings.join(', ')}`);
};

const writeToProject = async (priceList, { filePath, projectId, defaults }) => {
  // A dry run does not load the Firebase SDK.
  const { connectToProject } = await import('./common/connectToProject.js');
  const { importPriceList } = await import('./catalogue/importPriceList.js');

  const services = await connectToProject(projectId);
  printColumns(priceList);
  console.error(`Importing into ${services.description}`);
  const { counts, errors } = await importPriceList(
    { priceList, fileName: path.basename(filePath), defaults, onProgress: printProgress },
    services
  );
  errors.forEach(error => console.log(`Row ${error.rowNumber}: ${formatImportError(error)}`));
  const { created, changed, unchanged, refused } = counts;
  console.log(`${created} new, ${changed} changed, ${unchanged} unchanged, ${refused} refused`);
};

const runImport = async options => {
  const priceList = await readPriceList(await readFile(options.filePath), {
    confirmCompositions: options.confirmCompositions,
    maxExpandedBytes: MAX_EXPANDED_BYTES,
  });
  if (options.isDryRun) {
    await pipeline(generateDryRunJson({ priceList, defaults: options.defaults }), process.stdout);
  } else {
    await writeToProject(priceList, options);
  }
};

try {
  const options = parseImportArguments(process.argv.slice(2));
  if (options.isHelp) console.log(USAGE);
  else await runImport(options);
} catch (error) {
  const isRefusal = error instanceof DomainError;
  console.error(
    isRefusal ? formatImportError({ reason: error.reason, ...error.details }) : error.message
  );
  process.exitCode = 1;
}
