import { randomUUID } from 'node:crypto';

import { DomainError } from '@kushal/domain/common/DomainError.js';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FACILITY_ROUTES } from '../../src/routes/facilities.js';
import { buildFacilityFields } from '../support/buildTestFacility.js';
import { createFakeDeviceServices } from '../support/createFakeDeviceServices.js';
import { enterText, pressControl } from '../support/interactions.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();

const route = { name: FACILITY_ROUTES.EMERGENCY };
const BALLYGUNGE = { lat: 22.528, lng: 88.366 };
const RASH_BEHARI_AVENUE = { lat: 22.519, lng: 88.347 };
const NEAREST_TO_BALLYGUNGE = [
  'Lakeside General Hospital',
  'Palash Heart Institute',
  'Shiuli Nursing Home',
];

const listNames = () => screen.getAllByTestId('facility-name').map(text => text.props.children);

const waitForFirstNames = names =>
  waitFor(() => expect(listNames().slice(0, names.length)).toEqual(names));

const waitForCache = store =>
  waitFor(() => expect(store.getState().facilities.lastUpdatedAt).not.toBeNull());

const createDeviceAt = position => {
  const device = createFakeDeviceServices();
  device.location.getCurrentPosition.mockResolvedValue(position);
  return device;
};

test('acceptance check 11: with location denied, Emergency asks for a pin code and then shows a sorted list', async () => {
  await renderApp({ route, pinCode: null });

  await screen.findByText('Location is not allowed. Enter your pin code instead.');
  await enterText('Pin code', '700019');

  await waitForFirstNames(NEAREST_TO_BALLYGUNGE);
});

test('dials 112 on a fresh install with no network, location or account', async () => {
  const device = createFakeDeviceServices();
  device.networkMonitor.setOnline(false);
  await renderApp({ device, isOnboarded: false });

  await pressControl('Emergency');
  await pressControl('Call ambulance');
  await pressControl('Call 112');

  expect(device.linking.openUrl.mock.calls).toEqual([['tel:112'], ['tel:112']]);
});

test('shows the cached, sorted list after an offline restart, although Emergency was never opened', async () => {
  const { store, services, restart } = await renderApp();
  await waitForCache(store);
  services.networkMonitor.setOnline(false);

  await restart({ route });

  await waitForFirstNames(NEAREST_TO_BALLYGUNGE);
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('caches the list when the connection returns after an offline onboarding', async () => {
  const device = createFakeDeviceServices();
  device.networkMonitor.setOnline(false);
  const { store } = await renderApp({ device });

  device.networkMonitor.setOnline(true);

  await waitForCache(store);
});

test('opens from the deep link before onboarding', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('kushal://emergency');

  await renderApp({ isOnboarded: false });

  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('dials the nearest open ambulance in two taps from Home', async () => {
  const device = createDeviceAt(RASH_BEHARI_AVENUE);
  const { phone } = await server.getDocument('facilities/sample-ambulance-pakshiraj');
  await renderApp({ device });

  await pressControl('Emergency');
  await screen.findByText('Pakshiraj Ambulance Service');
  await pressControl('Call ambulance');

  expect(device.linking.openUrl).toHaveBeenCalledWith(`tel:${phone}`);
});

test('starts directions to the nearest open low-cost hospital in two taps from Home', async () => {
  const device = createDeviceAt(BALLYGUNGE);
  const { lat, lng } = await server.getDocument('facilities/sample-hospital-lakeside');
  await renderApp({ device });

  await pressControl('Emergency');
  const [card] = await screen.findAllByTestId('facility-card');
  fireEvent.press(within(card).getByRole('button', { name: 'Directions' }));

  expect(card).toHaveTextContent(/Nearest low-cost hospital open now/);
  expect(device.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining(`${lat},${lng}`));
});

test('offers the low-cost hospital above the list when a costlier one is nearer', async () => {
  await renderApp({ route, device: createDeviceAt(RASH_BEHARI_AVENUE) });

  expect(await screen.findByTestId('recommended-hospital')).toBeOnTheScreen();
});

test('accepts a pin code while the device is still searching for its position', async () => {
  const device = createFakeDeviceServices();
  let failSearch;
  device.location.getCurrentPosition.mockReturnValue(
    new Promise((resolve, reject) => {
      failSearch = () => reject(new DomainError('location_timeout'));
    })
  );
  await renderApp({ route, device, pinCode: null });

  await enterText('Pin code', '৭০০০১৯');
  failSearch();

  await waitForFirstNames(NEAREST_TO_BALLYGUNGE);
  expect(screen.queryByLabelText('Pin code')).not.toBeOnTheScreen();
});

test('offers the localities after an unknown pin code', async () => {
  await renderApp({ route });

  await enterText('Pin code', '110001');
  await screen.findByText(/We do not know this pin code/);
  await pressControl('Choose locality');
  await enterText('Locality or pin code', 'behala');
  fireEvent.press(await screen.findByText('Behala'));

  await waitForFirstNames(['Chhatim Seva Sadan']);
});

test('applies a filter to the map and the list together', async () => {
  await renderApp({ route, device: createDeviceAt(BALLYGUNGE) });

  await pressControl('Hospitals');
  fireEvent.press(screen.getByText('Blood banks'));

  await waitForFirstNames(['Jaba Blood Centre']);
  expect(screen.getByTestId('map-view').props.markers).toMatchObject([
    { title: 'Jaba Blood Centre' },
  ]);
});

test('selects the card of a pressed marker', async () => {
  await renderApp({ route, device: createDeviceAt(BALLYGUNGE) });
  await waitForFirstNames(NEAREST_TO_BALLYGUNGE);

  fireEvent(screen.getByTestId('map-view'), 'selectMarker', 'sample-hospital-palash');

  expect(screen.getByRole('button', { name: /Palash Heart Institute/ })).toBeSelected();
});

test('keeps the list when the map cannot load', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = () => {
    throw new Error('Google Play services are missing');
  };

  await renderApp({ route, overrides: { MapView }, device: createDeviceAt(BALLYGUNGE) });

  await waitForFirstNames(NEAREST_TO_BALLYGUNGE);
  expect(screen.getByText('The map could not load.')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('drops a facility from the list after it loses verification', async () => {
  const position = { lat: 23.2, lng: 88.4 };
  const facilityId = randomUUID();
  const operator = await server.createUser({ role: 'operator' });
  const setVerification = verification =>
    server.call(operator, 'setFacilityVerification', { facilityId, verification });
  await server.call(operator, 'saveFacility', {
    facilityId,
    fields: buildFacilityFields({ ...position, name: 'Withdrawn Hospital' }),
  });
  await setVerification('verified');
  const { restart } = await renderApp({ route, device: createDeviceAt(position) });
  await waitForFirstNames(['Withdrawn Hospital']);

  await setVerification('rejected');
  await restart({ route });

  await waitFor(() => expect(listNames()).not.toContain('Withdrawn Hospital'));
});
