import { CALLABLES } from '../../../functions/src/areas.js';
import {
  buildCallData,
  CALLABLE_MATRIX,
  getExpectedOutcomes,
} from '../../support/callableMatrix.js';
import { ACTORS, setUpAccessFixture } from '../../support/setUpAccessFixture.js';

const server = setUpAccessFixture();

test('the matrix has an entry for every callable', () => {
  expect(Object.keys(CALLABLE_MATRIX).sort()).toEqual(Object.keys(CALLABLES).sort());
});

describe.each(Object.keys(CALLABLE_MATRIX))('%s', name => {
  const expectedOutcomes = getExpectedOutcomes(name);
  const allowedActors = ACTORS.filter(actor => expectedOutcomes[actor] === 'allowed');
  const refusedActors = ACTORS.filter(actor => expectedOutcomes[actor] !== 'allowed');

  test.each(allowedActors)('is allowed to %s', async actor => {
    const data = await buildCallData(name, actor, server);

    expect(await server.getOutcome(actor, name, data)).toBe('allowed');
  });

  if (refusedActors.length === 0) return;

  test('is refused to every other actor, and changes no document', async () => {
    const dataByActor = {};
    for (const actor of refusedActors)
      dataByActor[actor] = await buildCallData(name, actor, server);
    const documents = await server.readDatabase();

    const outcomes = {};
    for (const actor of refusedActors) {
      const outcome = await server.getOutcome(actor, name, dataByActor[actor]);
      outcomes[actor] = outcome === 'allowed' ? 'ignored' : outcome;
    }

    expect(expectedOutcomes).toMatchObject(outcomes);
    expect(await server.readDatabase()).toEqual(documents);
  });
});
