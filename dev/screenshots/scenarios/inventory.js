import { chooseFile } from '../../preview/chooseFile.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressFirstButtons } from '../scenarioSteps.js';

const login = 'operator';

const PRICE_LIST = `Item Code,Product Name,Composition,Pack,Company,Rate,MRP,Disc %,Stock
K1002,Telvora 40 Tablet,Telmisartan 40 mg,Strip of 10,Hooghly Labs,71,110.00,25,5000
H201,Bisovia 5 Tablet,Bisoprolol (5mg),1*10,Hooghly Labs,62,96.50,20,250
H202,Cilnivia 10 Tablet,Cilnidipine 10 mg,15's,Maidan Pharma,98,148.00,15,120
H203,Rabevana 20 Tablet,Rabeprazole 20mg,1*10,Delta Remedies,58,,18,64
H204,Nebinor 5 Tablet,Nebivolol 5 mg,1*10,Delta Remedies,80,122.00,95,40`;

const choosePriceList = (page, text) =>
  chooseFile(page, { name: 'january-prices.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

const previewPriceList = async page => {
  await choosePriceList(page, PRICE_LIST);
  await page.getByText('january-prices.csv').waitFor();
};

/** Answers the import's calls in the browser, because a scenario must not change the seed. */
const startImport = async (page, handleRoute) => {
  await previewPriceList(page);
  await page.route(/\/api$/, handleRoute);
  await pressFirstButtons('Import 3 products')(page);
};

const fulfillWith = result => route =>
  route.fulfill({ json: { result }, headers: { 'access-control-allow-origin': '*' } });

const searchFor = (label, text) => async page => {
  await page.getByLabel(label).fill(text);
  await page.getByText('No name starts like that').waitFor();
};

const listStates = (scenario, preparationsByState) =>
  Object.entries(preparationsByState).map(([state, prepare]) => ({ ...scenario, state, prepare }));

const productEditor = { route: 'ProductEditor', params: { productId: 'sample-telvora-40' }, login };

export const inventoryScenarios = [
  ...listQueryScenarios({ route: 'Inventory', login }),
  {
    route: 'Inventory',
    login,
    state: 'sort',
    prepare: page => page.getByRole('button', { name: 'By name' }).click(),
  },
  ...listStates(
    { route: 'Inventory', login },
    {
      empty: searchFor('Search by name', 'zzz'),
      lowStock: pressFirstButtons('Low stock'),
      unconfirmed: async page => {
        await pressFirstButtons('To confirm')(page);
        await page.getByRole('checkbox').first().click();
      },
      stockAdjustment: async page => {
        await pressFirstButtons(/^Change the stock/)(page);
        await page.getByLabel('Number of packs').fill('24');
      },
    }
  ),

  ...listQueryScenarios(productEditor),
  ...listStates(productEditor, {
    supplierPicker: pressFirstButtons('Hooghly Labs'),
    narcotic: async page => {
      await page.getByLabel('Composition').fill('Morphine 10 mg');
      await page.getByText('Pack and source').scrollIntoViewIfNeeded();
    },
  }),
  ...listStates(
    { route: 'ProductEditor', login },
    { empty: undefined, invalid: pressFirstButtons('Save') }
  ),

  ...listQueryScenarios({
    route: 'Suppliers',
    login,
    empty: { prepare: searchFor('Search suppliers', 'zzz') },
  }),
  ...listStates(
    { route: 'SupplierEditor', login },
    { empty: undefined, offline: undefined, invalid: pressFirstButtons('Save') }
  ),
  {
    route: 'Suppliers',
    page: 'SupplierEditor',
    login,
    state: 'filled',
    prepare: pressFirstButtons(/Hooghly Labs/),
  },

  ...listStates(
    { route: 'PriceListImport', login },
    {
      offline: undefined,
      empty: undefined,
      refusedFile: async page => {
        await choosePriceList(page, 'Dear customer');
        await page.getByRole('alert').waitFor();
      },
      preview: previewPriceList,
      changedRows: async page => {
        await previewPriceList(page);
        await page.getByRole('tab', { name: 'Changed' }).click();
      },
      refusedRows: async page => {
        await previewPriceList(page);
        await page.getByRole('tab', { name: 'Refused' }).click();
      },
      columns: async page => {
        await previewPriceList(page);
        await pressFirstButtons(/^Columns/)(page);
      },
      running: page => startImport(page, () => {}),
      stopped: page => startImport(page, route => route.abort()),
      complete: page => startImport(page, fulfillWith({ appliedCount: 3, isComplete: true })),
    }
  ),
];
