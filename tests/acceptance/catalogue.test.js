import { screen } from '@testing-library/react-native';

import { CATALOGUE_ROUTES } from '../../src/routes/catalogue.js';
import { setUpClient } from '../support/setUpClient.js';

const { renderApp } = setUpClient();

test('acceptance check 5: both same-composition siblings are listed, cheapest first', async () => {
  await renderApp({
    route: { name: CATALOGUE_ROUTES.PRODUCT, params: { productId: 'sample-telvora-40' } },
  });

  const siblings = await screen.findAllByRole('button', { name: /per tablet/ });

  expect(siblings).toHaveLength(2);
  expect(siblings[0]).toHaveTextContent(/Telmisure 40.*₹3.40 per tablet.*₹34.*Save 57%/);
  expect(siblings[1]).toHaveTextContent(/Sartanil 40.*₹6.12 per tablet.*₹61.20.*Save 23%/);
});
