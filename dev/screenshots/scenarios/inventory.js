import { listQueryScenarios } from '../listQueryScenarios.js';

const login = 'operator';

const PRICE_LIST = `Item Code,Product Name,Composition,Pack,Company,Rate,MRP,Disc %,Stock
K1002,Telvora 40 Tablet,Telmisartan 40 mg,Strip of 10,Hooghly Labs,71,110.00,25,5000
H201,Bisovia 5 Tablet,Bisoprolol (5mg),1*10,Hooghly Labs,62,96.50,20,250
H202,Cilnivia 10 Tablet,Cilnidipine 10 mg,15's,Maidan Pharma,98,148.00,15,120
H203,Rabevana 20 Tablet,Rabeprazole 20mg,1*10,Delta Remedies,58,,18,64
H204,Nebinor 5 Tablet,Nebivolol 5 mg,1*10,Delta Remedies,80,122.00,95,40`;

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

const chooseFile = async (page, text) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name: 'january-prices.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
};

const openPreview = async page => {
  await chooseFile(page, PRICE_LIST);
  await page.getByText('january-prices.csv').waitFor();
};

/** Answers the import's calls in the browser, because a scenario must not change the seed. */
const startImport = async (page, handleRoute) => {
  await openPreview(page);
  await page.route(/\/api$/, handleRoute);
  await pressButton(page, 'Import 3 products');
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
  ...listStates(
    { route: 'Inventory', login },
    {
      empty: searchFor('Search by name', 'zzz'),
      lowStock: page => pressButton(page, 'Low stock'),
      unconfirmed: async page => {
        await pressButton(page, 'To confirm');
        await page.getByRole('checkbox').first().click();
      },
      stockAdjustment: async page => {
        await pressButton(page, /^Change the stock/);
        await page.getByLabel('Number of packs').fill('24');
      },
    }
  ),

  ...listQueryScenarios(productEditor),
  ...listStates(productEditor, {
    supplierPicker: page => pressButton(page, 'Hooghly Labs'),
    narcotic: async page => {
      await page.getByLabel('Composition').fill('Morphine 10 mg');
      await page.getByText('Pack and source').scrollIntoViewIfNeeded();
    },
  }),
  ...listStates(
    { route: 'ProductEditor', login },
    { empty: undefined, invalid: page => pressButton(page, 'Save') }
  ),

  ...listQueryScenarios({
    route: 'Suppliers',
    login,
    empty: { prepare: searchFor('Search suppliers', 'zzz') },
  }),
  ...listStates(
    { route: 'SupplierEditor', login },
    { empty: undefined, invalid: page => pressButton(page, 'Save') }
  ),

  ...listStates(
    { route: 'PriceListImport', login },
    {
      empty: undefined,
      refusedFile: async page => {
        await chooseFile(page, 'Dear customer');
        await page.getByRole('alert').waitFor();
      },
      preview: openPreview,
      changedRows: async page => {
        await openPreview(page);
        await page.getByRole('tab', { name: 'Changed' }).click();
      },
      refusedRows: async page => {
        await openPreview(page);
        await page.getByRole('tab', { name: 'Refused' }).click();
      },
      columns: async page => {
        await openPreview(page);
        await pressButton(page, /^Columns/);
      },
      running: page => startImport(page, () => {}),
      stopped: page => startImport(page, route => route.abort()),
      complete: page => startImport(page, fulfillWith({ appliedCount: 3, isComplete: true })),
    }
  ),
];
