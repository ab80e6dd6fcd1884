const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

const typeItem = async (page, name) => {
  await clickButton(page, 'Type a name');
  await page.getByLabel('Name and strength').fill(name);
  await page.getByLabel('Days').fill('30');
  await clickButton(page, '8:00 am');
  await clickButton(page, '8:00 pm');
  await clickButton(page, 'Done');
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
  { ...form, state: 'invalid', prepare: page => clickButton(page, 'Send to patient') },
  { ...form, state: 'unconfirmed', params: { appointmentId: 'sample-appointment-requested' } },
  { ...record, state: 'filled' },
  { ...record, state: 'order', prepare: page => clickButton(page, 'Order these medicines') },
];
