import { randomUUID } from 'node:crypto';

import { DomainError } from '@kushal/domain/common/DomainError.js';
import { act, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../tests/support/createFakeDeviceServices.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { INVENTORY_ROUTES } from '../../routes/inventory.js';

const { server, renderApp } = setUpClient();

const chooseFile = async (pickFile, device = createFakeDeviceServices()) => {
  await renderApp({
    user: await server.createUser({ role: 'operator' }),
    route: { name: INVENTORY_ROUTES.PRICE_LIST_IMPORT },
    device,
    overrides: { documentPicker: { pickFile } },
  });
  await pressControl('Choose a file');
};

const pickCsv = text => async () => ({ name: 'prices.csv', bytes: Buffer.from(text) });

test('shows a refused row with its number and cause', async () => {
  await chooseFile(pickCsv('Name,MRP\nBalm,free'));

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText('MRP: free')).toBeOnTheScreen();
});

test('shows which column is not used', async () => {
  await chooseFile(pickCsv('Name,MRP,Rate\nBalm,85,60'));

  await pressControl(/Using 2 of 3/);

  expect(await screen.findByText('Not used')).toBeOnTheScreen();
});

test('continues an import that lost its connection', async () => {
  const name = `Q${randomUUID()}`;
  const device = createFakeDeviceServices();
  await chooseFile(pickCsv(`Name,MRP\n${name},85`), device);
  await screen.findByText(name);
  act(() => device.networkMonitor.setOnline(false));
  await pressControl('Import 1 product');
  await screen.findByText('The import stopped');
  act(() => device.networkMonitor.setOnline(true));

  await pressControl('Continue');

  await screen.findByText('Price list imported');
  const products = server.services.firestore.collection('products');
  expect((await products.where('name', '==', name).get()).size).toBe(1);
});

test('states the limit when the file is too large', async () => {
  await chooseFile(() => Promise.reject(new DomainError('file_too_large')));

  expect(await screen.findByText(/at most 2 MB and 10 thousand rows/)).toBeOnTheScreen();
});
