import { chooseFile } from '../../preview/chooseFile.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressButtons } from '../scenarioSteps.js';

const HOSPITAL = { facilityId: 'sample-hospital-lakeside' };
const LAB = { facilityId: 'sample-lab-tuntuni' };
const PENDING_HOSPITAL = { facilityId: 'sample-hospital-kash' };

const allowLocation = async (page, position = { latitude: 22.528, longitude: 88.366 }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
};

const locateInBallygunge = page => allowLocation(page);

const previewImport = async page => {
  await chooseFile(page, 'dev/samples/facilities.csv');
  await page.getByText('Row 6').waitFor();
};

const emergency = { route: 'Emergency', setUp: locateInBallygunge };
const operator = { login: 'operator' };

export const facilitiesScenarios = [
  { ...emergency, state: 'filled' },
  { ...emergency, state: 'offline' },
  { ...emergency, state: 'loading', isOnboarded: false },
  { route: 'Emergency', state: 'error', isOnboarded: false },
  { route: 'Emergency', state: 'locationDenied' },
  {
    route: 'Emergency',
    state: 'unknownPinCode',
    prepare: page => page.getByRole('textbox', { name: 'Pin code' }).fill('110001'),
  },
  { route: 'Emergency', state: 'localities', prepare: pressButtons('Choose locality') },
  { ...emergency, state: 'typeFilter', prepare: pressButtons(/^Hospitals$/) },
  {
    ...emergency,
    state: 'markerSelected',
    prepare: pressButtons(/^Palash Heart Institute$/),
  },
  {
    route: 'Emergency',
    state: 'lowCostShortcut',
    setUp: page => allowLocation(page, { latitude: 22.519, longitude: 88.347 }),
  },
  {
    route: 'Emergency',
    state: 'empty',
    setUp: page => allowLocation(page, { latitude: 22.76, longitude: 88.37 }),
    prepare: async page => {
      await pressButtons('Distance')(page);
      await page.getByText('Within 2 km').click();
    },
  },
  { route: 'Facility', params: HOSPITAL, state: 'filled' },
  { route: 'Facility', params: HOSPITAL, state: 'offline' },
  {
    route: 'Facility',
    params: LAB,
    state: 'weeklyHours',
    prepare: page => page.getByText('Last updated').scrollIntoViewIfNeeded(),
  },
  { route: 'Facility', params: { facilityId: 'sample-blood_bank-rangan' }, state: 'unknownHours' },
  { route: 'Facility', params: { facilityId: 'withdrawn' }, state: 'empty' },
  ...listQueryScenarios({
    ...operator,
    route: 'FacilityAdmin',
    empty: {
      prepare: async page => {
        await page.getByRole('textbox', { name: 'Search by name' }).fill('zzz');
        await page.getByText('No facility has this name').waitFor();
      },
    },
  }),
  ...listQueryScenarios({ ...operator, route: 'FacilityReview', params: PENDING_HOSPITAL }),
  {
    ...operator,
    route: 'FacilityReview',
    params: PENDING_HOSPITAL,
    state: 'confirming',
    prepare: pressButtons('Verify'),
  },
  ...listQueryScenarios({ ...operator, route: 'FacilityForm', params: LAB, empty: { params: {} } }),
  { ...operator, route: 'FacilityForm', state: 'invalid', prepare: pressButtons('Save') },
  {
    ...operator,
    route: 'FacilityForm',
    params: LAB,
    state: 'hours',
    prepare: page => page.getByRole('button', { name: 'Add hours' }).scrollIntoViewIfNeeded(),
  },
  { ...operator, route: 'FacilityImport', state: 'empty' },
  { ...operator, route: 'FacilityImport', state: 'offline' },
  { ...operator, route: 'FacilityImport', state: 'preview', prepare: previewImport },
];
