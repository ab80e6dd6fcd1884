import { pressButtons } from '../scenarioSteps.js';

const typeItem = async (page, name) => {
  await pressButtons('Type a name')(page);
  await page.getByLabel('Name and strength').fill(name);
  await page.getByLabel('Days').fill('30');
  await pressButtons('8:00 am', '8:00 pm', 'Done')(page);
};

const form = {
  route: 'PrescriptionForm',
  params: { appointmentId: 'sample-appointment-completed' },
  login: 'doctor',
};
const record = {
  route: 'Record',
  page: 'Prescription',
  params: { recordId: 'sample-record-doctor-prescription' },
  login: 'patient',
};

export const prescriptionsScenarios = [
  ...['empty', 'loading', 'error', 'offline'].map(state => ({ ...form, state })),
  { ...form, state: 'filled', prepare: page => typeItem(page, 'Calcium 500 mg') },
  { ...form, state: 'restricted', prepare: page => typeItem(page, 'Morphine 10 mg') },
  { ...form, state: 'invalid', prepare: pressButtons('Send to patient') },
  { ...form, state: 'unconfirmed', params: { appointmentId: 'sample-appointment-requested' } },
  { ...record, state: 'filled' },
  { ...record, state: 'order', prepare: pressButtons('Order these medicines') },
];
