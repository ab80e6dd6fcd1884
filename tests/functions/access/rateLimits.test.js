import { HOUR_MS } from '@kushal/domain/common/time.js';

import { CALLABLES } from '../../../functions/src/areas.js';
import { writeEachDocument } from '../../../functions/src/common/documents.js';
import { DEFAULT_RATE_LIMIT } from '../../../functions/src/invokeCallable.js';
import { buildCallData, getExpectedOutcomes } from '../../support/callableMatrix.js';
import { ACTORS, setUpAccessFixture } from '../../support/setUpAccessFixture.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpAccessFixture();

/** Sets each counter in use to the limit of its callable, which begins the counter's id. */
const exhaustRateLimits = () =>
  writeEachDocument(server.services.firestore.collection('rateLimits'), (batch, { id, ref }) => {
    const { limit } = CALLABLES[id.split('_')[0]]?.rateLimit ?? DEFAULT_RATE_LIMIT;
    batch.update(ref, { count: limit });
  });

afterEach(() => jest.restoreAllMocks());

test('every callable is refused beyond its rate limit', async () => {
  const requests = [];
  for (const name of Object.keys(CALLABLES)) {
    const actor = ACTORS.find(candidate => getExpectedOutcomes(name)[candidate] === 'allowed');
    requests.push({ actor, name, data: await buildCallData(name, actor, server) });
  }
  Object.values(CALLABLES).forEach(callable => jest.spyOn(callable, 'handle').mockResolvedValue());
  const listNames = async expectedOutcome => {
    const outcomes = await Promise.all(
      requests.map(({ actor, name, data }) => server.getOutcome(actor, name, data))
    );
    return Object.keys(CALLABLES).filter((name, index) => outcomes[index] === expectedOutcome);
  };

  expect(await listNames('allowed')).toEqual(Object.keys(CALLABLES));
  await exhaustRateLimits();
  expect(await listNames('rate_limited')).toEqual(Object.keys(CALLABLES));
});

describe('after a user reaches a limit', () => {
  beforeEach(async () => {
    await server.getOutcome('owner', 'exportMyData');
    await exhaustRateLimits();
  });

  test('another user is unaffected', async () => {
    expect(await server.getOutcome('otherPatient', 'exportMyData')).toBe('allowed');
  });

  test('the next window starts again', async () => {
    server.setTime(TEST_START_TIME + HOUR_MS);

    expect(await server.getOutcome('owner', 'exportMyData')).toBe('allowed');
  });
});

describe('a public callable', () => {
  beforeEach(() => server.call(null, 'getSignInOptions', {}, '127.0.0.2'));

  test('counts each IP address apart', async () => {
    await exhaustRateLimits();

    await expect(server.call(null, 'getSignInOptions', {}, '127.0.0.3')).resolves.toBeDefined();
  });

  test('stores no IP address', async () => {
    const counters = JSON.stringify(await server.listDocuments('rateLimits'));

    expect(counters).toContain('getSignInOptions');
    expect(counters).not.toContain('127.0.0.2');
  });
});
