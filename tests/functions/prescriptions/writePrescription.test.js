import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';

import { prescriptionsArea } from '../../../functions/src/prescriptions/area.js';
import { createTestRecord } from '../../support/createTestRecord.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const patientCopy = { name: 'Rina Das', dob: '1959-01-04', sex: 'female' };
const registration = {
  name: 'Ananya Sen',
  qualifications: 'MD',
  council: 'WBMC',
  regNumber: '61234',
};
const appointment = {
  userId: 'rina',
  profileId: 'rina_self',
  doctorId: 'sen',
  status: 'confirmed',
  patient: patientCopy,
};
const item = {
  productId: 'telvora',
  name: 'Telvora 40',
  doseAmount: 1,
  doseUnit: 'tablet',
  times: ['08:00'],
  foodTiming: 'after',
  dayCount: 30,
};

let doctor;
let patient;

const prescribe = (itemFields, caller = doctor) =>
  server.call(caller, 'writePrescription', {
    recordId: 'prescription',
    appointmentId: 'visit',
    items: [{ ...item, ...itemFields }],
    advice: 'Less salt.',
  });

const changeAppointment = fields =>
  server.writeDocuments({ 'appointments/visit': { ...appointment, ...fields } });

beforeEach(async () => {
  doctor = await server.createUser({ id: 'sen', role: 'doctor' });
  patient = await server.createUser({ id: 'rina' });
  const mrpPaise = 10000;
  await server.writeDocuments({
    'doctors/sen': { ...registration, verification: 'verified' },
    'appointments/visit': appointment,
    'products/telvora': buildProduct({
      name: 'Telvora 40',
      composition: 'Telmisartan 40 mg',
      mrpPaise,
    }),
    'products/narcotic': buildProduct({
      name: 'Morvex 10',
      composition: 'Morphine 10 mg',
      mrpPaise,
    }),
    'products/scheduleX': buildProduct({ name: 'Focalis 5', drugSchedule: 'X', mrpPaise }),
  });
});

test.each(['confirmed', 'completed'])(
  "stores the prescription of a %s appointment as the patient's record",
  async status => {
    await changeAppointment({ status });

    await prescribe();

    expect(await server.getDocument('records/prescription')).toMatchObject({
      userId: 'rina',
      profileId: 'rina_self',
      source: 'doctor',
      date: '2027-01-11',
      prescription: {
        doctor: registration,
        patient: patientCopy,
        items: [item],
        advice: 'Less salt.',
      },
    });
  }
);

test('takes the name of a catalogue item from the product', async () => {
  await prescribe({ name: 'Another name' });

  const { prescription } = await server.getDocument('records/prescription');
  expect(prescription.items).toMatchObject([
    { name: 'Telvora 40', composition: 'Telmisartan 40 mg' },
  ]);
});

test('accepts a typed medicine', async () => {
  await prescribe({ productId: null, name: 'Calcium 500 mg' });

  const { prescription } = await server.getDocument('records/prescription');
  expect(prescription.items).toMatchObject([{ productId: null, name: 'Calcium 500 mg' }]);
});

test('shares the prescription with its author', async () => {
  await prescribe();

  expect(await server.getDocument('recordShares/prescription_sen')).toMatchObject({
    userId: 'rina',
    doctorId: 'sen',
  });
});

test('stores one record and notifies once when the request is repeated', async () => {
  const send = jest.spyOn(server.services.pushGateway, 'send');

  await Promise.all([prescribe(), prescribe()]);

  expect(await server.listDocuments('records')).toHaveLength(1);
  expect(send.mock.calls).toMatchObject([['rina', { type: 'prescription_written' }]]);
});

test.each([
  ['a narcotic product', { productId: 'narcotic' }],
  ['a Schedule X product', { productId: 'scheduleX' }],
  ['a typed narcotic salt', { productId: null, name: 'Tab. MORPHINE 10mg' }],
  ['the typed name of a narcotic product', { productId: null, name: 'morvex 10' }],
])('refuses %s', async (description, fields) => {
  await expect(prescribe(fields)).rejects.toMatchObject({ reason: 'restricted_medicine' });
});

test.each([{ doseAmount: 0 }, { times: [] }, { times: ['8 am'] }, { dayCount: 366 }])(
  'refuses an item with %j',
  async fields => {
    await expect(prescribe(fields)).rejects.toMatchObject({ reason: 'invalid_argument' });
  }
);

test.each(['requested', 'declined', 'cancelled', 'no_show'])(
  'refuses a %s appointment',
  async status => {
    await changeAppointment({ status });

    await expect(prescribe()).rejects.toMatchObject({ reason: 'appointment_not_confirmed' });
  }
);

test('refuses the appointment of another doctor', async () => {
  await changeAppointment({ doctorId: 'basu' });

  await expect(prescribe()).rejects.toMatchObject({ reason: 'not_found' });
});

test('refuses a patient as the author', async () => {
  await expect(prescribe({}, patient)).rejects.toMatchObject({ reason: 'permission_denied' });
});

test('refuses the id of an unrelated record', async () => {
  await createTestRecord({ id: 'prescription', userId: 'arun' }, server.services);

  await expect(prescribe()).rejects.toMatchObject({ reason: 'permission_denied' });
});

test("keeps the registration and drops the author's id when their account is deleted", async () => {
  await prescribe();

  await prescriptionsArea.deleteUserData('sen', server.services);

  const { prescription } = await server.getDocument('records/prescription');
  expect(prescription.doctor).toEqual({ ...registration, id: null });
});
