import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRecord } from '../../../tests/support/createTestRecord.js';
import { createTestShare } from '../../../tests/support/createTestShare.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { PAGE_SIZE } from '../../database/definePagedQuery.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';

const { server, renderApp } = setUpClient();

const route = { name: RECORD_ROUTES.RECORDS };

const createRecords = (user, records) =>
  Promise.all(
    records.map(fields =>
      createTestRecord({ userId: user.id, fileIds: [], ...fields }, server.services)
    )
  );

const searchRecords = text => enterText('Search your records', text);

describe('filters', () => {
  const RECORDS = [
    { title: 'Sample sugar report', type: 'report' },
    { title: 'Sample knee report', type: 'report' },
    { title: 'Sample sugar tablets', type: 'prescription' },
    { title: 'Sample sugar of a deleted profile', type: 'report', profileId: 'deleted' },
  ];
  let user;

  beforeAll(async () => {
    user = await server.createUser();
    await createRecords(user, RECORDS);
  });

  test.each([
    [[], '', [0, 1, 2, 3]],
    [[], 'sug', [0, 2, 3]],
    [['Me'], '', [0, 1, 2]],
    [['Me'], 'sug', [0, 2]],
    [['Report'], '', [0, 1, 3]],
    [['Report'], 'sug', [0, 3]],
    [['Me', 'Report'], '', [0, 1]],
    [['Me', 'Report'], 'sug', [0]],
  ])('with the chips %j and the text %j, lists the records %j', async (chips, text, indexes) => {
    await renderApp({ user, route });

    await searchRecords(text);
    for (const name of chips) await pressControl(name);

    await waitFor(() => {
      const titles = screen.getAllByText(/^Sample/).map(({ props }) => props.children);
      expect(new Set(titles)).toEqual(new Set(indexes.map(index => RECORDS[index].title)));
    });
  });
});

test('finds a match for two words beyond the first page', async () => {
  const user = await server.createUser();
  const newerRecords = Array(PAGE_SIZE).fill({ title: 'Cholesterol test' });
  await createRecords(user, [...newerRecords, { title: 'Cholesterol diet', date: '2020-01-01' }]);
  await renderApp({ user, route });

  await searchRecords('cholesterol diet');

  expect(await screen.findByText('Cholesterol diet')).toBeOnTheScreen();
});

test('revokes a share from the page that shows who can see what', async () => {
  const { patient, sharePath } = await createTestShare(server);
  await renderApp({ user: patient, route });

  await pressControl('Who can see');
  await pressControl('Stop sharing');

  expect(await screen.findByText('No doctor can see your records')).toBeOnTheScreen();
  expect(await server.getDocument(sharePath)).toBeNull();
});

test('opens a listed record after the connection is lost', async () => {
  const user = await server.createUser();
  await createRecords(user, [{ title: 'Knee X-ray' }]);
  const { services } = await renderApp({ user, route });
  const card = await screen.findByText('Knee X-ray');
  act(() => services.networkMonitor.setOnline(false));

  fireEvent.press(card);

  expect(await screen.findByRole('button', { name: 'Edit record' })).toBeOnTheScreen();
});
