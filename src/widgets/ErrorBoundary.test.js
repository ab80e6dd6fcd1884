import { screen } from '@testing-library/react-native';

import { pressControl } from '../../tests/support/interactions.js';
import { setUpClient } from '../../tests/support/setUpClient.js';
import { ACCOUNT_ROUTES } from '../routes/account.js';

const { renderApp } = setUpClient();

/** The Help page reads `config`, so it throws while rendering without one. */
const renderCrash = () =>
  renderApp({ overrides: { config: undefined }, route: { name: ACCOUNT_ROUTES.HELP } });

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => consoleError.mockRestore());

test('reports a render error', async () => {
  const { services } = await renderCrash();

  await screen.findByText('Something went wrong');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('Try again returns to Home', async () => {
  await renderCrash();

  await pressControl('Try again');

  expect(await screen.findByText('Search medicines and doctors')).toBeOnTheScreen();
});
