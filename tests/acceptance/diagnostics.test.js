import { randomUUID } from 'node:crypto';

import { addDays, DAY_MS, getKolkataDate } from '@kushal/domain/common/time.js';
import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { DIAGNOSTIC_ROUTES } from '../../src/routes/diagnostics.js';
import { buildTestFacility } from '../support/buildTestFacility.js';
import { enterText, pressControl } from '../support/interactions.js';
import { setUpClient } from '../support/setUpClient.js';
import { buildTestAddress } from '../support/buildTestAddress.js';

const { server, renderApp } = setUpClient();

/** The seeded 24-hour lab is open on any date. */
const TEST_ID = 'sample-test-nilkantha-lipid';
const visitRoute = { name: DIAGNOSTIC_ROUTES.LAB_VISIT, params: { testId: TEST_ID } };

const createPatientAt = async pinCode => {
  const user = await server.createUser();
  await server.writeDocuments({
    [`addresses/${randomUUID()}`]: buildTestAddress({ userId: user.id, pinCode }),
  });
  return user;
};

const createRequest = async user => {
  const { pricePaise } = await server.getDocument(`labTests/${TEST_ID}`);
  const { requestId } = await server.call(user, 'requestLabVisit', {
    requestId: randomUUID(),
    testId: TEST_ID,
    expectedPricePaise: pricePaise,
    profileId: `${user.id}_self`,
    date: addDays(getKolkataDate(Date.now()), 1),
    homeCollection: false,
    addressId: null,
  });
  return requestId;
};

const requestHomeCollection = async () => {
  await pressControl('Tomorrow');
  fireEvent.press(screen.getByRole('switch', { name: 'Home collection' }));
  await screen.findByRole('radio', { name: /14 Dover Lane/ });
  await pressControl('Send request');
};

describe('a patient', () => {
  test('sees the nearest lab first, and its tests with their preparation', async () => {
    await renderApp({ route: { name: DIAGNOSTIC_ROUTES.DIAGNOSTICS } });

    const [nearestLab] = await screen.findAllByTestId('lab-name');
    expect(nearestLab).toHaveTextContent('Doel Diagnostics');
    fireEvent.press(nearestLab);

    expect(await screen.findByText(/Take only water for 8 hours/)).toBeOnTheScreen();
  });

  test('compares the prices of a test across labs, cheapest first', async () => {
    await renderApp({ route: { name: DIAGNOSTIC_ROUTES.DIAGNOSTICS } });

    await screen.findByText('HbA1c');
    await enterText('Search for a test or lab', 'cholesterol');
    await waitFor(() => expect(screen.queryByText('HbA1c')).not.toBeOnTheScreen());
    fireEvent.press(screen.getByText('Lipid profile'));

    const prices = await screen.findAllByText(/^₹/);
    expect(prices.map(price => price.props.children)).toEqual(['₹480', '₹540', '₹600', '₹840']);
  });

  test('does not see the test of an unverified lab', async () => {
    const testKey = randomUUID();
    await server.writeDocuments({
      [`labTests/${testKey}`]: {
        facilityId: 'sample-lab-babui',
        testKey,
        pricePaise: 100,
        active: true,
      },
    });

    await renderApp({
      route: { name: DIAGNOSTIC_ROUTES.TEST_PRICES, params: { testKey, name: 'Rare test' } },
    });

    expect(await screen.findByText('No lab offers this test now')).toBeOnTheScreen();
  });

  test('requests a home collection at a served address', async () => {
    const user = await createPatientAt('700019');
    await renderApp({ user, route: visitRoute });

    await requestHomeCollection();

    await screen.findByText('Requested');
    expect(await server.listOwnDocuments('labRequests', user.id)).toMatchObject([
      { homeCollection: true, address: { pinCode: '700019' } },
    ]);
  });

  test('is told that an address is not served', async () => {
    await renderApp({ user: await createPatientAt('110001'), route: visitRoute });

    await requestHomeCollection();

    expect(await screen.findByText(/^Not yet available here/)).toBeOnTheScreen();
  });

  test('is told that a date has passed', async () => {
    await renderApp({ user: await server.createUser(), route: visitRoute });

    await pressControl('Date');
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(Date.now() - 2 * DAY_MS));
    await pressControl('Send request');

    expect(await screen.findByText(/That date has passed/)).toBeOnTheScreen();
  });

  test('cancels a request from the list', async () => {
    const user = await server.createUser();
    await createRequest(user);
    await renderApp({ user, route: { name: DIAGNOSTIC_ROUTES.LAB_REQUESTS } });

    fireEvent.press(await screen.findByText('Lipid profile'));
    await pressControl('Cancel request');
    await pressControl('Yes, cancel');

    expect(await screen.findByText('You cancelled this request.')).toBeOnTheScreen();
  });
});

describe('an operator', () => {
  const renderAsOperator = async (name, params) =>
    renderApp({ user: await server.createUser({ role: 'operator' }), route: { name, params } });

  test('schedules and completes a request, and the patient opens its report', async () => {
    const patient = await server.createUser();
    const requestId = await createRequest(patient);
    const { services, stop } = await renderAsOperator(DIAGNOSTIC_ROUTES.OPERATOR_LAB_REQUEST, {
      requestId,
    });
    const bytes = new TextEncoder().encode('%PDF-1.4 sample report');
    services.documentPicker.pickFile.mockResolvedValue({ name: 'report.pdf', bytes });

    await pressControl('Schedule');
    await pressControl('Today');
    await pressControl('Time');
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 0, 11, 9, 30));
    await pressControl('Save and tell the patient');
    await waitForElementToBeRemoved(() => screen.getByText('When is the visit?'));
    await pressControl('Mark as done');
    await pressControl('Yes, it is done');
    await pressControl('Attach report');
    await pressControl('Choose a file');
    await screen.findAllByLabelText(/page 1/i);
    await pressControl("Send to the patient's Records");
    await screen.findByText('Report ready');
    await stop();

    await renderApp({
      user: patient,
      route: { name: DIAGNOSTIC_ROUTES.LAB_REQUEST, params: { requestId } },
    });
    await pressControl('Open report');

    expect(await screen.findByText('Open the PDF')).toBeOnTheScreen();
  });

  test('sees open and closed requests in the queue', async () => {
    await renderAsOperator(DIAGNOSTIC_ROUTES.LAB_REQUEST_QUEUE);
    await screen.findByText('ECG');

    await pressControl('Cancelled');

    expect(await screen.findByText('Chest X-ray')).toBeOnTheScreen();
  });

  test('sorts closed requests earliest first on request', async () => {
    const { id, ...request } = await server.getDocument('labRequests/sample-lab-request-done');
    const buildCopy = fields => ({ ...request, userId: randomUUID(), ...fields });
    await server.writeDocuments({
      [`labRequests/${randomUUID()}`]: buildCopy({ test: 'Sorted early', date: '2020-01-01' }),
      [`labRequests/${randomUUID()}`]: buildCopy({ test: 'Sorted late', date: '2020-01-02' }),
    });
    const listTestNames = () => screen.getAllByText(/^Sorted/).map(({ props }) => props.children);
    await renderAsOperator(DIAGNOSTIC_ROUTES.LAB_REQUEST_QUEUE);
    await pressControl('Done');
    await waitFor(() => expect(listTestNames()).toEqual(['Sorted late', 'Sorted early']));

    await pressControl('Latest date first');
    await pressControl('Earliest date first', 'radio');

    await waitFor(() => expect(listTestNames()).toEqual(['Sorted early', 'Sorted late']));
  });

  test("adds a test to a lab's price list", async () => {
    const facilityId = randomUUID();
    await server.writeDocuments({
      [`facilities/${facilityId}`]: buildTestFacility({
        type: 'lab',
        verification: 'rejected',
        verified: false,
      }),
    });
    await renderAsOperator(DIAGNOSTIC_ROUTES.LAB_PRICE_LIST, { facilityId });

    await pressControl('Add a test');
    await enterText('Name of the test', 'Vitamin D');
    await enterText('Price (₹)', '1,250.50');
    await pressControl('Save');

    expect(await screen.findByText('₹1,250.50')).toBeOnTheScreen();
  });
});
