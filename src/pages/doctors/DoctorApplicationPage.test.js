import { fireEvent, screen } from '@testing-library/react-native';

import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { FAKE_JPEG_BYTES } from '../../../tests/support/createFakeDeviceServices.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

const route = { name: DOCTOR_ROUTES.DOCTOR_APPLICATION };

const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
};

test('submits an application with a certificate, and shows it as pending', async () => {
  const user = await server.createUser();
  const { services } = await renderApp({ user, route });
  services.documentPicker.pickFile.mockResolvedValue({ name: 'scan.jpg', bytes: FAKE_JPEG_BYTES });
  await pressControl('Apply as a doctor');

  await fillFields({
    'Full name': 'Dr. Uma Roy',
    Qualifications: 'MBBS',
    'Medical council': 'WBMC',
    'Registration number': '৪৫৬',
  });
  await pressControl('Dentist');
  await pressControl('Continue');
  await fillFields({
    'Clinic name and street': '4 Lake Road',
    'Pin code': '700084',
    'Clinic phone': '033 0000 0090',
    'Fee in rupees': '500',
  });
  fireEvent(screen.getByTestId('map-view'), 'pressPosition', { lat: 22.46, lng: 88.38 });
  await pressControl('Continue');
  await pressControl('Choose a file');
  await screen.findByLabelText('Page 1');
  await pressControl('Send for verification');

  expect(await screen.findByText('We are checking your details')).toBeOnTheScreen();
  expect(await server.getDocument(`doctors/${user.id}`)).toMatchObject({
    name: 'Uma Roy',
    regNumber: '456',
    clinicLocality: 'Garia',
    feePaise: 50000,
    lat: 22.46,
  });
});

test("gives the running app the doctor's tabs on approval", async () => {
  const applicant = await clinic.createDoctorUser({ verification: 'pending' });
  const operator = await server.createUser({ role: 'operator' });
  const { submittedAt } = await server.getDocument(`doctorApplications/${applicant.id}`);
  await renderApp({ user: applicant });

  await server.call(operator, 'approveDoctor', { doctorId: applicant.id, submittedAt });

  expect(await screen.findByText('No patients on this day')).toBeOnTheScreen();
});

test('lets an operator reject an application from the queue with a reason', async () => {
  const applicant = await clinic.createDoctorUser({ verification: 'pending' });
  await renderApp({
    user: await server.createUser({ role: 'operator' }),
    route: { name: DOCTOR_ROUTES.VERIFICATION },
  });

  fireEvent.press(await screen.findByText(`Dr ${applicant.name}`));
  await pressControl('Reject');
  await enterText('Reason', 'Blurred');
  await pressControl('Reject application');

  expect(await screen.findByText('“Blurred”')).toBeOnTheScreen();
});

test('lists a suspended doctor for an operator, who can lift the suspension', async () => {
  const doctor = await clinic.createDoctorUser({ verification: 'suspended' });
  await renderApp({
    user: await server.createUser({ role: 'operator' }),
    route: { name: DOCTOR_ROUTES.VERIFICATION },
  });

  await pressControl('Suspended');
  fireEvent.press(await screen.findByText(`Dr ${doctor.name}`));
  await pressControl('Lift suspension');
  await pressControl('Yes, list the doctor');

  expect(await screen.findByRole('button', { name: 'Suspend doctor' })).toBeOnTheScreen();
});
