import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';

const { server, renderApp } = setUpClient();

/** Far from the seeded facilities, so that other tests' nearest facilities stay the same. */
const POSITION = { lat: 22.0, lng: 88.1 };

const renderAsOperator = async (name, params) =>
  renderApp({ user: await server.createUser({ role: 'operator' }), route: { name, params } });

const findFacilities = async name =>
  (await server.listDocuments('facilities')).filter(facility => facility.name === name);

test('adds a facility with a map position and overnight hours, then verifies it', async () => {
  const name = `Night Clinic ${randomUUID()}`;
  await renderAsOperator(FACILITY_ROUTES.FACILITY_FORM);

  await enterText('Name', name);
  await enterText('Phone', '033 2000 0001');
  fireEvent(screen.getByTestId('map-view'), 'pressPosition', POSITION);
  await pressControl('Add hours');
  await pressControl('Closes');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 0, 11, 2, 0));
  await pressControl('Save');
  await pressControl('Verify');
  await pressControl('Yes, list it');

  await screen.findByText('Verified');
  expect(await findFacilities(name)).toMatchObject([
    {
      ...POSITION,
      phone: '+913320000001',
      hours: [{ opensAt: '09:00', closesAt: '02:00' }],
      verified: true,
    },
  ]);
});

test('shows an error beside coordinates that are outside the region', async () => {
  await renderAsOperator(FACILITY_ROUTES.FACILITY_FORM);

  await enterText('Latitude', '28.63');
  await enterText('Longitude', '77.22');
  await pressControl('Save');

  expect(await screen.findByText('This is more than 100 km from Kolkata.')).toBeOnTheScreen();
});

describe('import', () => {
  const chooseCsv = async text => {
    const { services } = await renderAsOperator(FACILITY_ROUTES.FACILITY_IMPORT);
    const bytes = new TextEncoder().encode(text);
    services.documentPicker.pickFile.mockResolvedValue({ name: 'facilities.csv', bytes });
    await pressControl('Choose a file');
  };

  test('previews a refused row, and imports the other as unverified', async () => {
    const name = `Imported Lab ${randomUUID()}`;
    await chooseCsv(`name,type,lat,lng,phone\n${name},lab,22,88.1,102\nFar,lab,28.6,77.2,102`);

    await screen.findByText(/28.6, 77.2 is more than 100 km from Kolkata/);
    await pressControl('Import 1 facility');

    await screen.findByText('1 facility added');
    expect(await findFacilities(name)).toMatchObject([{ verification: 'pending' }]);
  });

  test('names the missing columns', async () => {
    await chooseCsv('name,type,lat\nLab,lab,22');

    expect(
      await screen.findByText('The file has no column for: Longitude, Phone.')
    ).toBeOnTheScreen();
  });
});

test('lists the facilities that await verification', async () => {
  await renderAsOperator(DOCTOR_ROUTES.VERIFICATION, { segment: 'facilities' });

  expect(await screen.findByText('Babui Diagnostic Centre')).toBeOnTheScreen();
});

test('finds a facility by its type and the start of its name', async () => {
  await renderAsOperator(FACILITY_ROUTES.FACILITY_ADMIN);
  await screen.findByText('Babui Diagnostic Centre');

  await pressControl('Labs');
  await enterText('Search by name', 'TUN');

  await waitFor(() => {
    expect(screen.queryByText('Babui Diagnostic Centre')).not.toBeOnTheScreen();
    expect(screen.getByText('Tuntuni Path Lab')).toBeOnTheScreen();
  });
});
