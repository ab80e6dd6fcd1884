import { randomUUID } from 'node:crypto';

import { chooseFile } from '../../dev/preview/chooseFile.js';
import { SAMPLE_PAGE_PATHS } from '../../dev/seed/records/samplePages.js';
import { addRecentTerms } from '../../functions/src/search/addRecentTerms.js';
import { buildTestProduct } from '../support/buildTestProduct.js';
import { readLatestCode } from '../support/readLatestCode.js';
import { setUpPreview } from '../support/setUpPreview.js';

const TEST_TIMEOUT_MS = 240000;

const { server, openApp } = setUpPreview();
let page;

beforeEach(async () => {
  page = await openApp(undefined, { isOnboarded: false });
});

const pressButton = name => page.getByRole('button', { name, exact: true }).click();
const fillField = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

const completeOnboarding = async () => {
  await pressButton('Continue');
  await fillField('Pin code', '700019');
  await page.getByText('We deliver here for free.').waitFor();
  await pressButton('Continue');
};

const addToCart = async (searchText, productName) => {
  await pressButton('Search medicines and doctors');
  await page.getByRole('textbox').fill(searchText);
  await pressButton(`Add ${productName} to cart`);
  await pressButton(`One more ${productName}`);
  await pressButton('View cart');
};

const signUp = async email => {
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await page.getByText('Enter the code').waitFor();
  await fillField('6-digit code', await readLatestCode(email));
  await pressButton('Continue');
  await fillField('Your name', 'Mitali Roy');
  await pressButton('Agree and continue');
};

const uploadPrescription = async () => {
  await chooseFile(page, SAMPLE_PAGE_PATHS.prescription);
  await page.getByRole('button', { name: 'Page 1', exact: true }).waitFor();
  await pressButton('Save record');
  await page.getByText('Prescription attached').waitFor();
};

const addAddress = async () => {
  await pressButton('Add an address');
  await fillField('House and street', '14 Dover Lane');
  await fillField('Mobile number of the person receiving', '98300 00000');
  await pressButton('Save');
};

test(
  'a new user finds a medicine despite a typo, signs in, and orders it with a prescription',
  async () => {
    const email = `${randomUUID()}@example.com`;
    const productId = 'order-flow-product';
    const product = buildTestProduct({
      name: 'Zolvarix 20 Tablet',
      composition: '',
      rxRequired: true,
      stock: 10,
    });
    await server.writeDocuments({ [`products/${productId}`]: product });
    await addRecentTerms([product], server.services);

    await completeOnboarding();
    await addToCart('zolvrix', product.name);
    await pressButton('Upload');
    await signUp(email);
    await uploadPrescription();
    await pressButton('Checkout');
    await addAddress();
    await pressButton('Deliver here');
    await pressButton('Place order');
    await pressButton('View order');
    await page.getByText('A pharmacist is checking your prescription.').waitFor();

    const { userId } = await server.getDocument(`signInIdentifiers/${email}`);
    expect(await server.listOwnDocuments('orders', userId)).toMatchObject([
      { totalPaise: 16000, address: { pinCode: '700019' }, prescription: { status: 'pending' } },
    ]);
    expect((await server.getDocument(`products/${productId}`)).stock).toBe(8);
  },
  TEST_TIMEOUT_MS
);
