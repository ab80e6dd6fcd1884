import { screen } from '@testing-library/react-native';

import { setUpClient } from '../../../tests/support/setUpClient.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { pressControl } from '../../../tests/support/interactions.js';

const { renderApp } = setUpClient();

const route = { name: CATALOGUE_ROUTES.MEDICINES };

test('lists the offers with the biggest discount first', async () => {
  await renderApp({ route });

  const discounts = (await screen.findAllByText(/% off$/)).map(label =>
    parseInt(label.props.children, 10)
  );

  expect(discounts).toEqual([...discounts].sort((left, right) => right - left));
});

test('opens a category as a search filter', async () => {
  await renderApp({ route });

  await pressControl('Equipment');

  expect(await screen.findByRole('button', { name: 'Remove filter: Equipment' })).toBeOnTheScreen();
});
