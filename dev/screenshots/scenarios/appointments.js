import { randomUUID } from 'node:crypto';

import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import {
  addDays,
  DAY_MS,
  getKolkataDate,
  getKolkataInstant,
  MINUTE_MS,
} from '@kushal/domain/common/time.js';

import { LOGINS } from '../../logins.js';
import { openRoute } from '../../preview/openPreview.js';
import { createAccount } from '../../seed/createAccount.js';
import { createAppointment } from '../../seed/doctors/createAppointment.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressButtons, scrollToEnd, signInAs } from '../scenarioSteps.js';

const getTomorrowTime = time => getKolkataInstant(addDays(getKolkataDate(Date.now()), 1), time);

const buildBookingScenario = (time, mode) => ({
  route: 'Booking',
  login: 'patient',
  params: { doctorId: LOGINS.doctor.id, start: getTomorrowTime(time), mode },
});

const buildScenarioFactory = (route, login) => (appointmentName, state, prepare) => ({
  route,
  login,
  params: { appointmentId: `sample-appointment-${appointmentName}` },
  state,
  prepare,
});

const buildPatientScenario = buildScenarioFactory('Appointment', 'patient');
const buildDoctorScenario = buildScenarioFactory('DoctorAppointment', 'doctor');
const buildReviewScenario = buildScenarioFactory('ReviewForm', 'patient');
const buildRescheduleScenario = buildScenarioFactory('Reschedule', 'patient');

/** Opens, for a new account, an appointment that started a minute ago. */
const openStartedAppointment = fields => async (page, services) => {
  const user = await createAccount(
    { id: randomUUID(), name: 'Rimi Dutta', dob: '2020-04-09' },
    services
  );
  const appointment = {
    doctorId: 'sample-doctor-02',
    profileId: buildSelfProfileId(user.id),
    ...fields,
  };
  const { id } = await createAppointment(
    { ...appointment, start: Date.now() - MINUTE_MS },
    services
  );
  await signInAs(user.id, 'patient')(page, services);
  await openRoute(page, { name: 'Appointment', params: { appointmentId: id } });
};

const emergency = { route: 'PaediatricEmergency', login: 'patient' };
const dashboard = { route: 'DoctorDashboard', login: 'doctor' };

export const appointmentsScenarios = [
  ...listQueryScenarios(buildBookingScenario('10:20', 'clinic')),
  { ...buildBookingScenario('10:20', 'clinic'), state: 'picker', prepare: pressButtons('Change') },
  {
    ...buildBookingScenario('20:20', 'video'),
    login: 'newPatient',
    state: 'conflict',
    prepare: async page => {
      await pressButtons('Confirm booking')(page);
      await page.getByText('Slot just taken').waitFor();
    },
  },
  ...listQueryScenarios({
    route: 'Appointments',
    login: 'patient',
    empty: { login: 'newPatient' },
  }),
  {
    route: 'Appointments',
    login: 'patient',
    state: 'past',
    prepare: page => page.getByRole('tab', { name: 'Past' }).click(),
  },
  ...listQueryScenarios(buildPatientScenario('completed')),
  buildPatientScenario('video', 'confirmed'),
  buildPatientScenario('requested', 'requested'),
  buildPatientScenario('requested', 'cancel', pressButtons(/Cancel appointment/)),
  buildPatientScenario('reviewed', 'reviewed'),
  buildPatientScenario('cancelled', 'cancelled'),
  { page: 'Appointment', state: 'emergency', setUp: openStartedAppointment({ emergency: true }) },
  { page: 'Appointment', state: 'started', setUp: openStartedAppointment({ mode: 'video' }) },
  ...listQueryScenarios(buildRescheduleScenario('requested')),
  buildReviewScenario('completed', 'filled', page => page.getByLabel('4 stars').click()),
  buildReviewScenario('completed', 'offline'),
  buildReviewScenario('completed', 'error', async page => {
    await page.getByLabel('4 stars').click();
    await pressButtons('Send review')(page);
  }),
  buildReviewScenario('completed', 'invalid', pressButtons('Send review')),
  ...listQueryScenarios({
    ...emergency,
    empty: { login: undefined, setUp: page => page.clock.setSystemTime(Date.now() + 30 * DAY_MS) },
  }),
  { ...emergency, login: 'newPatient', state: 'child', prepare: pressButtons('Book now') },
  ...listQueryScenarios({
    ...dashboard,
    empty: { login: undefined, setUp: signInAs('sample-doctor-01', 'doctor') },
  }),
  { ...dashboard, state: 'schedule', prepare: scrollToEnd },
  { ...dashboard, state: 'decline', prepare: pressButtons(/^Decline$/) },
  ...listQueryScenarios(buildDoctorScenario('today-1')),
  buildDoctorScenario('requested', 'requested'),
  buildDoctorScenario('video', 'cancel', pressButtons(/Cancel appointment/)),
];
