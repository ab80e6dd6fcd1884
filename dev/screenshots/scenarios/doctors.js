import { randomUUID } from 'node:crypto';

import { LOGINS } from '../../logins.js';
import { createAccount } from '../../seed/createAccount.js';
import { createDoctor } from '../../seed/doctors/createDoctor.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressButtons, scrollToEnd, signInAs } from '../scenarioSteps.js';

const signInAsPaediatrician = signInAs('sample-doctor-01', 'doctor');
const signInAsRejectedApplicant = signInAs('sample-applicant-rejected', 'patient');

const signInAsNewDoctor = async (page, services) => {
  const { id } = await createAccount({ id: randomUUID(), name: 'Indrani Pal' }, services);
  await createDoctor({ id, name: 'Indrani Pal', clinicPinCode: '700084' }, services);
  await signInAs(id, 'doctor')(page, services);
};

const searchFor = text => page => page.getByPlaceholder('Name or specialization').fill(text);

const list = { route: 'Doctors' };
const profile = { route: 'DoctorProfile', params: { doctorId: LOGINS.doctor.id } };
const application = { route: 'DoctorApplication' };
const applicationForm = { route: 'DoctorApplicationForm' };
const queue = { route: 'Verification', login: 'operator' };
const buildVerificationScenario = (doctorId, state, prepare) => ({
  route: 'DoctorVerification',
  login: 'operator',
  params: { doctorId },
  state,
  prepare,
});

export const doctorsScenarios = [
  ...listQueryScenarios({ ...list, empty: { prepare: searchFor('xyzzy') } }),
  { ...list, state: 'filter', prepare: pressButtons(/^Specialization$/) },
  {
    ...list,
    state: 'filtered',
    prepare: async page => {
      await pressButtons(/^Specialization$/)(page);
      await page.getByRole('radio', { name: 'Cardiologist' }).click();
    },
  },
  ...listQueryScenarios(profile),
  { ...profile, state: 'selected', prepare: pressButtons(/^Tomorrow/, '10:20 am') },
  { ...profile, state: 'reviews', prepare: scrollToEnd },
  { ...profile, state: 'report', login: 'patient', prepare: pressButtons('Report this review') },
  {
    ...profile,
    state: 'empty',
    params: { doctorId: 'sample-doctor-09' },
    prepare: page => page.getByRole('tab', { name: 'Video' }).click(),
  },
  { ...profile, state: 'unlisted', params: { doctorId: 'sample-doctor-suspended' } },
  ...listQueryScenarios({ ...application, login: 'doctor', empty: { login: 'newPatient' } }),
  { ...application, state: 'pending', setUp: signInAs('sample-applicant-pending', 'patient') },
  { ...application, state: 'rejected', setUp: signInAsRejectedApplicant },
  { ...application, state: 'suspended', setUp: signInAs('sample-doctor-suspended', 'patient') },
  ...listQueryScenarios({ ...applicationForm, login: 'doctor' }),
  { ...applicationForm, state: 'empty', login: 'newPatient' },
  { ...applicationForm, state: 'invalid', login: 'newPatient', prepare: pressButtons('Continue') },
  {
    ...applicationForm,
    state: 'clinic',
    setUp: signInAsRejectedApplicant,
    prepare: pressButtons('Continue'),
  },
  { ...applicationForm, state: 'certificate', login: 'doctor', prepare: pressButtons('Continue') },
  ...listQueryScenarios({ route: 'ClinicForm', login: 'doctor' }),
  { route: 'ClinicForm', state: 'map', login: 'doctor', prepare: scrollToEnd },
  ...listQueryScenarios({
    route: 'Slots',
    login: 'doctor',
    empty: { login: undefined, setUp: signInAsNewDoctor },
  }),
  { route: 'Slots', state: 'settings', setUp: signInAsPaediatrician, prepare: scrollToEnd },
  { route: 'SessionForm', state: 'empty', setUp: signInAsPaediatrician },
  {
    route: 'Slots',
    page: 'SessionForm',
    state: 'filled',
    login: 'doctor',
    prepare: pressButtons(/10:00 am/),
  },
  { route: 'SessionForm', state: 'offline', login: 'doctor' },
  { route: 'SessionForm', state: 'invalid', login: 'doctor', prepare: pressButtons('Mon', 'Save') },
  { route: 'LeaveForm', state: 'empty', login: 'doctor' },
  { route: 'LeaveForm', state: 'offline', login: 'doctor' },
  {
    route: 'LeaveForm',
    state: 'filled',
    login: 'doctor',
    prepare: page => page.getByRole('switch').click(),
  },
  {
    route: 'LeaveForm',
    state: 'affected',
    login: 'doctor',
    prepare: async page => {
      await pressButtons('Save')(page);
      await page.getByText(/booked then/).waitFor();
    },
  },
  ...listQueryScenarios(queue),
  { ...queue, state: 'verified', prepare: pressButtons(/^Verified$/) },
  {
    ...queue,
    state: 'empty',
    prepare: async page => {
      await pressButtons(/^Verified$/)(page);
      await page.getByPlaceholder('Find a verified doctor').fill('xyzzy');
    },
  },
  ...listQueryScenarios(buildVerificationScenario('sample-applicant-pending')),
  buildVerificationScenario('sample-applicant-pending', 'certificate', scrollToEnd),
  buildVerificationScenario(LOGINS.doctor.id, 'suspend', pressButtons('Suspend doctor')),
];
