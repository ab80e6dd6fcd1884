import { SCENARIOS_BY_AREA } from '../../dev/screenshots/scenarioTable.js';
import { SCREENS } from './screenTable.js';

const screenNames = SCREENS.map(({ name }) => name);

test('each screen has a unique name', () => {
  expect(screenNames).toEqual([...new Set(screenNames)]);
});

test('each screen has a screenshot scenario', () => {
  const capturedNames = Object.values(SCENARIOS_BY_AREA)
    .flat()
    .map(({ page, route }) => page ?? route);

  expect(screenNames.filter(name => !capturedNames.includes(name))).toEqual([]);
});
