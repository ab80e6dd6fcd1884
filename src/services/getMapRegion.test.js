import { getMapRegion } from './getMapRegion.js';

const CENTER = { lat: 22.5, lng: 88.3 };

const buildMarkers = offsets => offsets.map(offset => ({ ...CENTER, lat: CENTER.lat + offset }));

test('shows a neighbourhood when there is no marker', () => {
  expect(getMapRegion(CENTER, []).latitudeDelta).toBe(0.02);
});

test('frames the five nearest markers and not a sixth', () => {
  const markers = buildMarkers([0.4, 0.01, -0.02, 0.03, 0.04, -0.05]);

  expect(getMapRegion(CENTER, markers).latitudeDelta).toBeCloseTo(0.15);
});
