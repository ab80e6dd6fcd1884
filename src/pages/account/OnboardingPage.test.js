import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';

const { renderApp } = setUpClient();

const openAreaStep = async () => {
  const app = await renderApp({ isOnboarded: false });
  await pressControl('Continue');
  return app;
};

test('an unserved pin code says so and still opens Home', async () => {
  await openAreaStep();

  await enterText('Pin code', '110001');
  await screen.findByText('Not yet available here');
  await pressControl('Continue');

  expect(await screen.findByText('Search medicines and doctors')).toBeOnTheScreen();
});

test('the location fills in the nearest pin code', async () => {
  const { services } = await openAreaStep();
  services.location.getCurrentPosition.mockResolvedValue({ lat: 22.5697, lng: 88.3697 });

  await pressControl('Use my location');

  expect(await screen.findByText('We deliver here for free.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pin code')).toHaveDisplayValue(/^7000\d\d$/);
});

test('a denied location asks for a pin code', async () => {
  await openAreaStep();

  await pressControl('Use my location');

  expect(await screen.findByText(/Enter your pin code instead/)).toBeOnTheScreen();
});
