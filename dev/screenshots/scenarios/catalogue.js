import { CATALOGUE_ROUTES } from '../../../src/routes/catalogue.js';
import { REMINDER_ROUTES } from '../../../src/routes/reminders.js';
import { dispatchAction } from '../../preview/openPreview.js';
import { emptyPagedQuery } from '../emptyPagedQuery.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressFirstButtons } from '../scenarioSteps.js';

const { MEDICINES, PRODUCT, SEARCH } = CATALOGUE_ROUTES;

const buildSearchScenario = (state, params, steps) => ({ route: SEARCH, state, params, ...steps });

const buildProductScenario = (state, productId, steps) => ({
  route: PRODUCT,
  state,
  params: { productId },
  ...steps,
});

const buildPickerScenario = (state, text, expectedText) => ({
  route: REMINDER_ROUTES.REMINDER_FORM,
  page: 'ProductPicker',
  state,
  login: 'patient',
  prepare: async page => {
    await pressFirstButtons('Find it in Kushal')(page);
    await page.getByPlaceholder('Search medicines').fill(text);
    await page.getByText(expectedText).waitFor();
  },
});

export const catalogueScenarios = [
  ...listQueryScenarios({
    route: MEDICINES,
    empty: { prepare: page => emptyPagedQuery(page, 'listOffers') },
  }),

  ...listQueryScenarios({
    route: SEARCH,
    params: { query: 'paracitamol' },
    empty: { params: { query: 'qwxyk' } },
  }),
  buildSearchScenario('start', {}),
  buildSearchScenario(
    'recent',
    { includesDoctors: true },
    {
      setUp: async page => {
        for (const text of ['telmisartan 40', 'প্যারাসিটামল', 'bp monitor']) {
          await dispatchAction(page, 'catalogue/searchUsed', text);
        }
      },
    }
  ),
  buildSearchScenario(
    'cart',
    { query: 'paracitamol', category: 'medicine' },
    {
      prepare: pressFirstButtons(/^Add /),
    }
  ),
  buildSearchScenario('category', { category: 'equipment' }),
  buildSearchScenario(
    'filters',
    { category: 'medicine' },
    { prepare: pressFirstButtons('Filters') }
  ),
  buildSearchScenario('filteredEmpty', { query: 'telvora', category: 'cosmetic' }),
  buildSearchScenario('doctors', { query: 'sen', includesDoctors: true }),
  buildSearchScenario('doctorsOnly', { query: 'skin', includesDoctors: true }),

  ...listQueryScenarios({ route: PRODUCT, params: { productId: 'sample-telvora-40' } }),
  buildProductScenario('inCart', 'sample-febrinor-500', {
    prepare: pressFirstButtons('Add to cart'),
  }),
  buildProductScenario('controlled', 'sample-morvana-10'),
  buildProductScenario('discontinued', 'sample-gastrinor-40-capsule'),

  buildPickerScenario('start', '', 'Type a brand or a salt'),
  buildPickerScenario('filled', 'metformn', 'Showing results for'),
  buildPickerScenario('empty', 'qwxyk', 'No products found'),
];
