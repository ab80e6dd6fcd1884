import fc from 'fast-check';

import { updateTestNames } from './updateTestNames.js';

test('counts the active tests of each name after any sequence of saves', () => {
  const save = fc.record({
    testId: fc.nat(4),
    testKey: fc.constantFrom('cbc', 'ecg', 'tsh'),
    active: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(save), saves => {
      const testsById = new Map();
      let index = [];
      saves.forEach(({ testId, testKey, active }) => {
        const after = { testKey, name: testKey, active };
        index = updateTestNames(index, { before: testsById.get(testId), after });
        testsById.set(testId, after);
      });

      const countedKeys = index.flatMap(entry => Array(entry.labCount).fill(entry.testKey));
      const activeTests = [...testsById.values()].filter(labTest => labTest.active);
      expect(countedKeys.sort()).toEqual(activeTests.map(labTest => labTest.testKey).sort());
    })
  );
});
