import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler as MockProfiler } from 'react';

import { pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { api } from '../../database/api.js';
import { doctorsApi } from '../../database/doctors/doctorsApi.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';

const mockRenderedIds = [];
const mockDelaysByKey = new Map();

// The profiler reports a render of the control, and of the row that holds it.
jest.mock('../../widgets/CartQuantityControl.js', () => {
  const { CartQuantityControl } = jest.requireActual('../../widgets/CartQuantityControl.js');
  return {
    CartQuantityControl: ({ product }) => (
      <MockProfiler id={product.id} onRender={id => mockRenderedIds.push(id)}>
        <CartQuantityControl product={product} />
      </MockProfiler>
    ),
  };
});

// The real data source, with a delay that a test can put before the products of one key.
jest.mock('../../database/catalogue/createFirestoreSearchSource.js', () => {
  const actual = jest.requireActual('../../database/catalogue/createFirestoreSearchSource.js');
  const createFirestoreSearchSource = firestore => {
    const source = actual.createFirestoreSearchSource(firestore);
    const listProducts = async request => {
      await mockDelaysByKey.get(request.key)?.();
      return source.listProducts(request);
    };
    return { ...source, listProducts };
  };
  return { ...actual, createFirestoreSearchSource };
});

const { renderApp } = setUpClient();

const openSearch = params => renderApp({ route: { name: CATALOGUE_ROUTES.SEARCH, params } });
const typeText = text =>
  fireEvent.changeText(screen.getByPlaceholderText('Search medicines'), text);

afterEach(() => mockDelaysByKey.clear());

test('finds a salt despite a typo, and shows the term that it used', async () => {
  await openSearch();

  typeText('atorvastetin 40');

  expect(await screen.findByText('Lipisure 40 Tablet')).toBeOnTheScreen();
  expect(screen.getByText('Showing results for atorvastatin 40')).toBeOnTheScreen();
});

test("lists matching doctors in Home's search", async () => {
  await openSearch({ query: 'farida molla', includesDoctors: true });

  expect(await screen.findByText('Dr Farida Molla')).toBeOnTheScreen();
});

test("finds doctors by an everyday term in Home's search", async () => {
  await openSearch({ query: 'skin nasreen', includesDoctors: true });

  expect(await screen.findByText('Dr Nasreen Akhtar')).toBeOnTheScreen();
});

test("finds a doctor by part of a name in Home's search when no medicine matches", async () => {
  await openSearch({ query: 'akht', includesDoctors: true });

  expect(await screen.findByText('Dr Nasreen Akhtar')).toBeOnTheScreen();
});

test("does not download the doctor index for a medicine in Home's search", async () => {
  const { store } = await openSearch({ query: 'sartanil', includesDoctors: true });
  const { getDoctorIndex, hasDoctorWithKey } = doctorsApi.endpoints;

  await waitFor(() => expect(hasDoctorWithKey.select('sarta')(store.getState()).data).toBe(false));

  expect(getDoctorIndex.select()(store.getState()).isUninitialized).toBe(true);
});

test('applies every filter together', async () => {
  await openSearch({ query: 'sartanil' });

  await pressControl('Filters');
  for (const label of [
    'Medicine',
    'Under ₹100',
    '20% or more',
    'Prescription only',
    'Show results',
  ]) {
    await pressControl(label);
  }

  await waitFor(() => {
    expect(screen.getAllByText(/ Tablet$/).map(name => name.props.children)).toEqual([
      'Sartanil 20 Tablet',
    ]);
  });
});

test('offers to clear filters that leave no product', async () => {
  await openSearch({ query: 'telvora', category: 'cosmetic' });

  await pressControl('Clear filters');

  expect(await screen.findByText('Telvora 40 Tablet')).toBeOnTheScreen();
});

test('appends the next page of a category at the end of the list', async () => {
  await openSearch({ category: 'medicine' });
  await screen.findAllByText('Add');
  const getList = () =>
    screen.UNSAFE_getByProps({ keyboardDismissMode: 'on-drag', strictMode: true });

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(24));
});

test('reports no connection, and not "no products", when offline', async () => {
  const { services } = await openSearch();
  act(() => services.networkMonitor.setOnline(false));

  typeText('telvora');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('opens a listed product while offline', async () => {
  const { services } = await openSearch({ query: 'telvora 40' });
  const name = await screen.findByText('Telvora 40 Tablet');
  act(() => services.networkMonitor.setOnline(false));

  fireEvent.press(name);

  expect(await screen.findByRole('button', { name: 'Add to cart' })).toBeOnTheScreen();
});

test('lists a used search as recent after a restart', async () => {
  const { restart } = await openSearch({ query: 'telvora 40' });
  fireEvent.press(await screen.findByText('Telvora 40 Tablet'));
  await screen.findByText('Similar composition');

  await restart({ route: { name: CATALOGUE_ROUTES.SEARCH } });

  expect(await screen.findByRole('button', { name: 'telvora 40' })).toBeOnTheScreen();
});

test('keeps the newer results when an older response arrives late', async () => {
  let releaseResponse;
  mockDelaysByKey.set(
    'telvora',
    () =>
      new Promise(resolve => {
        releaseResponse = resolve;
      })
  );
  const { store } = await openSearch({ query: 'telvora' });
  await waitFor(() => expect(releaseResponse).toBeDefined());
  typeText('pyrenil');
  await screen.findByText('Pyrenil 650 Tablet');

  await act(async () => {
    releaseResponse();
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  });

  expect(screen.getByText('Pyrenil 650 Tablet')).toBeOnTheScreen();
  expect(screen.queryByText('Telvora 40 Tablet')).not.toBeOnTheScreen();
});

describe('row renders', () => {
  const openResults = async query => {
    await openSearch({ query });
    await screen.findByText('Pyrenil 650 Tablet');
    mockRenderedIds.length = 0;
  };

  test('a cart change renders only its row', async () => {
    await openResults('pyrenil');

    await pressControl('Add Pyrenil 650 Tablet to cart');
    await screen.findByText('View cart');

    expect(new Set(mockRenderedIds)).toEqual(new Set(['sample-pyrenil-650']));
  });

  test('a keystroke that keeps the products renders no row', async () => {
    await openResults('pyrenil');

    typeText('pyrenill');
    await screen.findByText('Showing results for pyrenil');

    expect(mockRenderedIds).toEqual([]);
  });
});
