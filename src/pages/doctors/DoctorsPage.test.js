import { screen } from '@testing-library/react-native';

import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

const openProfile = (doctorId, user) =>
  renderApp({ user, route: { name: DOCTOR_ROUTES.DOCTOR_PROFILE, params: { doctorId } } });

test('finds a cardiologist by a Bengali word for the heart', async () => {
  await renderApp({ language: 'bn', route: { name: DOCTOR_ROUTES.DOCTORS } });

  await enterText('নাম বা রোগের বিভাগ', 'হার্ট salt');

  expect(await screen.findByText('1 জন ডাক্তার')).toBeOnTheScreen();
  expect(screen.getByText(/Harpreet Sandhu/)).toBeOnTheScreen();
});

test('keeps the sort order when the search is cleared', async () => {
  await renderApp({ route: { name: DOCTOR_ROUTES.DOCTORS } });
  await pressControl('Nearest first');
  await pressControl('Lowest fee first', 'radio');

  await enterText('Name or specialization', 'zzzz');
  await pressControl('Show all doctors');

  expect(await screen.findByRole('button', { name: 'Lowest fee first' })).toBeOnTheScreen();
});

test('combines the locality and fee filters', async () => {
  await renderApp({ route: { name: DOCTOR_ROUTES.DOCTORS } });
  await screen.findByText('Nearest first');

  await pressControl('Locality');
  await pressControl('Salt Lake', 'radio');
  await pressControl('Fee');
  await pressControl('₹700 – ₹1,000', 'radio');

  expect(await screen.findByText('1 doctor')).toBeOnTheScreen();
  expect(screen.getByText('Dr Kaustav Lahiri')).toBeOnTheScreen();
});

test('removes a selected slot from the open profile when someone else books it', async () => {
  const doctor = await clinic.createDoctorUser();
  await openProfile(doctor.id);
  await pressControl('10:00 am');

  await clinic.createAppointment(await server.createUser(), doctor);

  expect(await screen.findByRole('button', { name: 'Choose a time' })).toBeDisabled();
  expect(screen.queryByText('10:00 am')).not.toBeOnTheScreen();
});

test('says that a suspended doctor is not listed', async () => {
  await openProfile('sample-doctor-suspended');

  expect(await screen.findByText('This doctor is not listed now')).toBeOnTheScreen();
});

test('sends a report about a review to the operators', async () => {
  const [doctor, user] = await Promise.all([clinic.createDoctorUser(), server.createUser()]);
  const review = { doctorId: doctor.id, stars: 1, text: 'Buy my tonic', createdAt: Date.now() };
  await server.writeDocuments({ [`reviews/${doctor.id}`]: review });
  await openProfile(doctor.id, user);

  await pressControl('Report this review');
  await enterText('Reason', 'An advertisement');
  await pressControl('Send report');

  await screen.findByText(/We will look at this review/);
  expect(await server.listDocuments('abuseReports')).toContainEqual(
    expect.objectContaining({ targetId: doctor.id, reporterId: user.id })
  );
});
