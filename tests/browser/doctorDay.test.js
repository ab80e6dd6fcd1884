import { getKolkataDate, getKolkataInstant, MINUTE_MS } from '@kushal/domain/common/time.js';
import { buildShare, buildShareId } from '@kushal/domain/records/shares.js';

import { openRoute } from '../../dev/preview/openPreview.js';
import { RECORD_ROUTES } from '../../src/routes/records.js';
import { createClinicFixtures } from '../support/createClinicFixtures.js';
import { createTestRecord } from '../support/createTestRecord.js';
import { clickButtons, setUpPreview } from '../support/setUpPreview.js';

const TEST_TIMEOUT_MS = 300000;
const SEEN_PATIENT_COUNT = 39;

const { server, openApp } = setUpPreview();
const clinic = createClinicFixtures(server);

let doctor;
let patient;
let appointment;

beforeEach(async () => {
  [doctor, patient] = await Promise.all([clinic.createDoctorUser(), server.createUser()]);
  appointment = await clinic.createAppointment(patient, doctor, {
    mode: 'video',
    start: Date.now(),
  });
});

const createSeenAppointments = async () => {
  const seenPatient = await server.createUser({ name: 'Imran Ali' });
  const dayStart = getKolkataInstant(getKolkataDate(appointment.start));
  const createSeenAppointment = (_, index) =>
    clinic.createAppointment(seenPatient, doctor, {
      status: 'completed',
      start: dayStart + index * MINUTE_MS,
    });
  await Promise.all(Array.from({ length: SEEN_PATIENT_COUNT }, createSeenAppointment));
};

const shareRecord = async title => {
  const record = await createTestRecord({ userId: patient.id, title }, server.services);
  const share = buildShare({ record, doctor, patient: appointment.patient, grantedAt: 1 });
  await server.writeDocuments({ [`recordShares/${buildShareId(record.id, doctor.id)}`]: share });
};

const openAppointment = async () => {
  const page = await openApp(doctor);
  await clickButtons(page, /Rina Das/);
  return page;
};

test('the 40th patient of the day is on screen without scrolling', async () => {
  await createSeenAppointments();
  const page = await openApp(doctor);

  const { y } = await page.getByRole('button', { name: 'Join', exact: true }).boundingBox();

  expect(y).toBeLessThan(page.viewportSize().height / 2);
});

test('a doctor writes first in a chat opened from the appointment', async () => {
  const page = await openAppointment();

  await clickButtons(page, 'Chat');
  await page.getByLabel('Write a message').fill('Please keep your reports ready.');
  await clickButtons(page, 'Send');
  await page.getByText(/Sent/).last().waitFor();

  const messages = await server.listDocuments('messages');
  expect(messages.filter(({ senderId }) => senderId === doctor.id)).toMatchObject([
    { patientUserId: patient.id, body: 'Please keep your reports ready.' },
  ]);
});

test(
  'a doctor reads a record, joins the call, prescribes and completes, and the patient sets reminders',
  async () => {
    await shareRecord('ECG');
    const page = await openAppointment();

    await clickButtons(page, 'Shared records', /ECG/);
    await page.getByRole('button', { name: /^Open / }).waitFor();
    await clickButtons(page, 'Back', 'Back', 'Join video');
    await page.getByText('Waiting for Rina Das').waitFor();
    await clickButtons(page, 'End call', 'Write prescription', 'Catalogue');
    await page.getByRole('dialog').getByRole('textbox').fill('telvora 40');
    await clickButtons(page, /Telvora 40/);
    await page.getByLabel('Days').fill('30');
    await clickButtons(page, '8:00 am', 'Done', 'Send to patient');
    await page.getByText('Saved in the records of Rina Das.').waitFor();
    await clickButtons(page, 'Back', 'Complete');
    await page.getByText('Completed', { exact: true }).last().waitFor();

    const patientPage = await openApp(patient);
    await openRoute(patientPage, { name: RECORD_ROUTES.RECORDS });
    await clickButtons(patientPage, new RegExp(doctor.name), 'Set reminders', 'Set 1 reminder');
    await patientPage.getByText('1 reminder set.').waitFor();
    await patientPage.waitForFunction(
      () => window.kushal.store.getState().outbox.entries.length === 0
    );

    expect((await server.getDocument(`appointments/${appointment.id}`)).status).toBe('completed');
    expect(await server.listOwnDocuments('reminders', patient.id)).toMatchObject([
      { productId: 'sample-telvora-40', times: ['08:00'] },
    ]);
  },
  TEST_TIMEOUT_MS
);
