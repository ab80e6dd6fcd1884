import { chooseFile } from '../../preview/chooseFile.js';
import { LOCKED_PDF, SAMPLE_PAGE_PATHS } from '../../seed/records/samplePages.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressButtons } from '../scenarioSteps.js';

const addPage = async (page, path, number = 1) => {
  await chooseFile(page, path);
  await page.getByRole('button', { name: `Page ${number}`, exact: true }).waitFor();
};

const fillForm = async page => {
  await addPage(page, SAMPLE_PAGE_PATHS.report);
  await addPage(page, SAMPLE_PAGE_PATHS.discharge, 2);
  await page.getByLabel('Title').fill('Sugar and lipid profile');
};

const openFirstPage = async (page, path) => {
  await addPage(page, path);
  await page.getByRole('button', { name: 'Page 1', exact: true }).click();
};

const report = { route: 'Record', params: { recordId: 'sample-record-report' }, login: 'patient' };
const discharge = { ...report, params: { recordId: 'sample-record-discharge' } };
const form = { route: 'RecordForm', login: 'patient' };
const sharedReport = { ...report, route: 'SharedRecord', login: 'doctor' };

export const recordsScenarios = [
  ...listQueryScenarios({ route: 'Records', login: 'patient', empty: { login: 'newPatient' } }),
  {
    route: 'Records',
    state: 'noMatch',
    login: 'patient',
    prepare: page => page.getByLabel('Search your records').fill('knee'),
  },

  ...listQueryScenarios(report),
  { ...report, state: 'zoom', prepare: pressButtons('Open Page 1') },
  { ...report, state: 'delete', prepare: pressButtons('Delete record') },
  { ...discharge, state: 'sharing' },
  {
    ...discharge,
    state: 'pdf',
    prepare: async page => {
      await pressButtons('Open Page 1')(page);
      await page.locator('canvas').waitFor();
    },
  },

  { ...form, state: 'empty' },
  { ...form, state: 'filled', prepare: fillForm },
  { ...form, state: 'edit', params: discharge.params },
  ...['loading', 'error'].map(state => ({ ...form, state, params: discharge.params })),
  { ...form, state: 'offline' },
  { ...form, state: 'invalid', prepare: pressButtons('Save record') },
  { ...form, state: 'condition', prepare: pressButtons('Condition') },
  {
    ...form,
    state: 'camera',
    params: { initialSource: 'camera' },
    prepare: page => page.locator('video').waitFor(),
  },
  {
    ...form,
    state: 'review',
    prepare: page => openFirstPage(page, SAMPLE_PAGE_PATHS.prescription),
  },
  {
    ...form,
    state: 'password',
    prepare: async page => {
      await openFirstPage(page, LOCKED_PDF.path);
      await page.getByText('This PDF is locked').waitFor();
    },
  },
  {
    ...form,
    state: 'uploading',
    prepare: async page => {
      await fillForm(page);
      // The upload stalls after most of the first page.
      await page.evaluate(() => {
        window.kushal.services.mediaStore.put = (key, bytes, mime, { onProgress }) =>
          new Promise(() => {
            onProgress(bytes.length * 0.8);
          });
      });
      await pressButtons('Save record')(page);
    },
  },
  {
    ...form,
    state: 'uploadFailed',
    prepare: async page => {
      await fillForm(page);
      await page.context().setOffline(true);
      await pressButtons('Save record')(page);
    },
  },

  ...listQueryScenarios({
    route: 'RecordShares',
    login: 'patient',
    empty: { login: 'newPatient' },
  }),
  ...listQueryScenarios({
    route: 'SharedRecords',
    login: 'doctor',
    empty: { params: { patientUserId: 'sample-new-patient' } },
  }),
  ...listQueryScenarios(sharedReport),
  { ...sharedReport, state: 'revoked', params: discharge.params },
];
