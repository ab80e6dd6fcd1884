import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';

import jestConfig from '../../jest.config.js';
import { getPorts } from '../environment.js';
import { runWithBackend } from '../servers/runWithBackend.js';
import { findRulesTests } from './findRulesTests.js';
import { listMutants } from './listMutants.js';

const { values: options } = parseArgs({
  options: {
    // A regular expression for the names of the collections to mutate.
    match: { type: 'string', default: '' },
    concurrency: { type: 'string', default: '3' },
    // Uses the running `npm run emulators` instead of starting fresh ones.
    attach: { type: 'boolean', default: false },
  },
});

const portOffset = Number(process.env.KUSHAL_PORT_OFFSET ?? 0) + (options.attach ? 0 : 20);

const JEST_CONFIG = JSON.stringify({
  ...jestConfig.projects.find(({ displayName }) => displayName === 'server'),
  roots: ['<rootDir>/tests/rules'],
  testEnvironment: '<rootDir>/dev/mutation/FailFastEnvironment.cjs',
  testTimeout: jestConfig.testTimeout,
});

/** Runs one test file against the rules at `rulesPath`, and resolves to Jest's JSON result. */
const runTestFile = async (testPath, rulesPath) => {
  const env = { ...process.env, KUSHAL_PORT_OFFSET: portOffset, FIRESTORE_RULES_PATH: rulesPath };
  const jestArguments = ['--config', JEST_CONFIG, '--json', '--runTestsByPath', testPath];
  const { stdout } = await promisify(execFile)('jest', jestArguments, { env }).catch(
    error => error
  );
  return JSON.parse(stdout).testResults[0];
};

/**
 * Resolves to the name of the first test in `testPaths` that fails with `rules`, or null. Rejects
 * when the failure is not an assertion's, because a syntax error or a timeout detects nothing.
 */
const findFailingTest = async (rules, testPaths) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'rules-mutant-'));
  const rulesPath = path.join(directory, 'firestore.rules');
  writeFileSync(rulesPath, rules);
  try {
    for (const testPath of testPaths) {
      const result = await runTestFile(testPath, rulesPath);
      const failedTest = result.assertionResults.find(({ status }) => status === 'failed');
      if (failedTest?.failureDetails[0].matcherResult) return failedTest.fullName;
      if (result.status === 'failed') throw new Error(`${testPath} did not run: ${result.message}`);
    }
    return null;
  } finally {
    rmSync(directory, { recursive: true });
  }
};

const runConcurrently = (items, runItem) => {
  const queue = [...items];
  const runWorker = async () => {
    while (queue.length > 0) await runItem(queue.shift());
  };
  return Promise.all(Array.from({ length: Number(options.concurrency) }, runWorker));
};

const runMutants = async () => {
  const startTime = Date.now();
  const rules = readFileSync('firestore.rules', 'utf8');
  const mutants = listMutants(rules)
    .filter(({ collectionName }) => RegExp(options.match).test(collectionName))
    .map(mutant => ({ ...mutant, testPaths: findRulesTests(mutant.collectionName) }));

  await runConcurrently(new Set(mutants.flatMap(({ testPaths }) => testPaths)), async testPath => {
    const testName = await findFailingTest(rules, [testPath]);
    if (testName) throw new Error(`"${testName}" in ${testPath} fails with the unchanged rules`);
  });

  let survivorCount = 0;
  await runConcurrently(mutants, async mutant => {
    const testName = await findFailingTest(mutant.rules, mutant.testPaths);
    if (!testName) survivorCount += 1;
    const location = `${mutant.collectionName}:${mutant.lineNumber}`;
    console.log(`${testName ? 'killed  ' : 'SURVIVED'} ${location} ${mutant.statement}`);
  });

  const seconds = Math.round((Date.now() - startTime) / 1000);
  console.log(`${survivorCount} of ${mutants.length} mutants survived, in ${seconds} s`);
  return survivorCount === 0 ? 0 : 1;
};

if (options.attach) {
  process.exit(await runMutants());
} else {
  const { metro, ...ports } = getPorts(portOffset);
  await runWithBackend({ ports }, runMutants);
}
