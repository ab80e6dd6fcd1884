import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneMapView } from './PhoneMapView.js';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const CENTER = { lat: 22.5, lng: 88.3 };
const HOSPITAL = { id: 'lakeside', lat: 22.51, lng: 88.31, kind: 'hospital', title: 'Lakeside' };

const animateToRegion = jest.fn();

const renderMap = props =>
  render(<PhoneMapView center={CENTER} markers={[HOSPITAL]} {...props} />, {
    createNodeMock: () => ({ animateToRegion }),
  });

test('reports the id of a pressed marker', () => {
  const onSelectMarker = jest.fn();
  renderMap({ onSelectMarker });

  fireEvent.press(screen.getByLabelText('Lakeside'));

  expect(onSelectMarker).toHaveBeenCalledWith('lakeside');
});

test('reports the position of a press on the map', () => {
  const onPressPosition = jest.fn();
  renderMap({ onPressPosition });

  fireEvent.press(screen.root, { nativeEvent: { coordinate: { latitude: 22, longitude: 88 } } });

  expect(onPressPosition).toHaveBeenCalledWith({ lat: 22, lng: 88 });
});

test('moves to a new center', () => {
  renderMap();

  screen.rerender(<PhoneMapView center={{ lat: 23, lng: 89 }} />);

  expect(animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 23, longitude: 89 })
  );
});

test('stops redrawing a marker after a second', () => {
  jest.useFakeTimers();
  renderMap();

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByLabelText('Lakeside').props.tracksViewChanges).toBe(false);
  jest.useRealTimers();
});
