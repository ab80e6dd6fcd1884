import { changeZoom, getGestureStep, INITIAL_ZOOM, MAX_SCALE, measureTouches } from './zoom.js';

const viewport = { width: 300, height: 600 };

const measurePoints = (...xs) => measureTouches(xs.map(pageX => ({ pageX, pageY: 0 })));

test('doubles the scale when two touches double their distance', () => {
  const step = getGestureStep(measurePoints(100, 200), measurePoints(50, 250));

  expect(changeZoom(INITIAL_ZOOM, step, viewport)).toEqual({ scale: 2, x: 0, y: 0 });
});

test('pans with one touch as far as the edge of the image', () => {
  const step = getGestureStep(measurePoints(0), measurePoints(290));

  expect(changeZoom({ scale: 2, x: 0, y: 0 }, step, viewport)).toEqual({ scale: 2, x: 150, y: 0 });
});

test('returns to the centre at the smallest scale', () => {
  expect(changeZoom({ scale: 2, x: 150, y: 80 }, { factor: 0.1 }, viewport)).toEqual(INITIAL_ZOOM);
});

test('limits the scale', () => {
  expect(changeZoom(INITIAL_ZOOM, { factor: 100 }, viewport).scale).toBe(MAX_SCALE);
});
