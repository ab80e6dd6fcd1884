import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';

const { server, renderApp } = setUpClient();

const route = { name: ACCOUNT_ROUTES.ADDRESS_FORM };

test('stores a pin code typed in Bengali digits as 700019', async () => {
  const user = await server.createUser({ phone: '+919830000000' });
  await renderApp({ user, route, language: 'bn', pinCode: null });

  await enterText('বাড়ি ও রাস্তা', '14 Dover Lane');
  fireEvent.changeText(screen.getByLabelText('পিন কোড'), '৭০০০১৯');
  fireEvent.press(screen.getByRole('button', { name: 'সেভ করুন' }));

  await waitFor(async () => {
    expect(await server.listOwnDocuments('addresses', user.id)).toMatchObject([
      { pinCode: '700019' },
    ]);
  });
});

test('shows the error of a malformed phone number beside its field', async () => {
  await renderApp({ user: await server.createUser(), route });

  await enterText('Mobile number of the person receiving', '983');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
});

test('asks before going back discards typed text', async () => {
  await renderApp({ user: await server.createUser(), route });

  await enterText('House and street', '14 Dover Lane');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('deleting an edited address leaves the form without asking about the edit', async () => {
  const user = await server.createUser({ phone: '+919830000000' });
  await renderApp({ user, route: { name: ACCOUNT_ROUTES.ADDRESSES } });
  await pressControl('Add an address');
  await enterText('House and street', '14 Dover Lane');
  await pressControl('Save');
  await pressControl(/14 Dover Lane/);
  await enterText('House and street', '15 Dover Lane');

  await pressControl('Delete this address');
  await pressControl('Delete');

  expect(await screen.findByText('Where should we deliver?')).toBeOnTheScreen();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});
