import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CATALOGUE = `Name,Composition,MRP,Discontinued
Dolo 650 Tablet,Paracetamol (650mg),33.60,no
Dolo 500 Tablet,Paracetamol (500mg),15,yes
`;

const runEvaluation = queries => {
  const directory = mkdtempSync(path.join(tmpdir(), 'kushal-search-'));
  const paths = ['catalogue.csv', 'queries.json'].map(name => path.join(directory, name));
  writeFileSync(paths[0], CATALOGUE);
  writeFileSync(paths[1], JSON.stringify(queries));
  const result = spawnSync('node', ['scripts/evaluateSearch.js', ...paths], { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
};

test('prints the active products that each query finds', () => {
  const { stdout } = runEvaluation([{ query: 'paracitamol' }, 'insulin']);

  expect(JSON.parse(stdout)).toEqual({ paracitamol: ['Dolo 650 Tablet'], insulin: [] });
});

test('fails for a queries file that is not an array', () => {
  expect(runEvaluation({ query: 'dolo' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('must hold an array'),
  });
});
