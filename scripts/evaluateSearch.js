import { readFile } from 'node:fs/promises';

import { createMemoryDataSource } from './search/createMemoryDataSource.js';
import { evaluateQueries } from './search/evaluateQueries.js';
import { loadCatalogue } from './search/loadCatalogue.js';

const USAGE = 'Usage: npm run search:evaluate -- CATALOGUE QUERIES';

const readQueryTexts = async path => {
  const queries = JSON.parse(await readFile(path, 'utf8'));
  const texts = Array.isArray(queries) ? queries.map(entry => entry?.query ?? entry) : [null];
  if (texts.some(text => typeof text !== 'string')) {
    throw new Error(`${path} must hold an array of strings or of objects with a "query" string`);
  }
  return texts;
};

try {
  const [cataloguePath, queriesPath] = process.argv.slice(2);
  if (!queriesPath) throw new Error(USAGE);

  const texts = await readQueryTexts(queriesPath);
  const dataSource = createMemoryDataSource(await loadCatalogue(cataloguePath));
  const namesByText = [...(await evaluateQueries(texts, dataSource))].map(([text, products]) => [
    text,
    products.map(product => product.name),
  ]);
  console.log(JSON.stringify(Object.fromEntries(namesByText), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
