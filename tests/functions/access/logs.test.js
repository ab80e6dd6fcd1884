import { inspect } from 'node:util';

import { JOBS, TRIGGERS } from '../../../functions/src/areas.js';
import { createFunctions } from '../../../functions/src/createFunctions.js';

const PRIVATE_TEXT = 'signInIdentifiers/+919830000000\n    at risk of diabetes';

const throwFirestoreError = () => {
  const fields = { code: 5, details: PRIVATE_TEXT, cause: new Error(PRIVATE_TEXT) };
  throw Object.assign(new Error(`No document to update: ${PRIVATE_TEXT}`), fields);
};

const { api, jobs, triggers } = createFunctions({
  getServices: () => ({
    get firestore() {
      return throwFirestoreError();
    },
    clock: Date,
  }),
});

const callApi = () =>
  api.run({
    data: { name: 'exportMyData', data: {} },
    auth: { uid: 'owner', token: {} },
    rawRequest: { headers: {} },
  });

/** Resolves to the text that the runtime logs for the error that `runFunction` throws. */
const getLoggedText = runFunction =>
  runFunction().then(
    () => 'no error',
    error => inspect(error)
  );

test.each([
  ['a callable', callApi],
  ...Object.keys(JOBS).map(name => [name, () => jobs[name].run({})]),
  ...Object.keys(TRIGGERS).map(name => [
    name,
    () => triggers[name].run({ params: {}, data: { data: () => ({}) } }),
  ]),
])('an unexpected error in %s is logged without its message', async (name, runFunction) => {
  const loggedText = await getLoggedText(runFunction);

  expect(loggedText).toContain('Unexpected Error with code 5');
  expect(loggedText).not.toMatch(/9830000000|diabetes/);
});

test('an unexpected error keeps its stack frames', async () => {
  expect(await getLoggedText(callApi)).toContain('authorizeCaller.js');
});
