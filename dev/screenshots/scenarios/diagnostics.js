import { chooseFile } from '../../preview/chooseFile.js';
import { dispatchAction } from '../../preview/openPreview.js';
import { SAMPLE_PAGE_PATHS } from '../../seed/records/samplePages.js';
import { emptyPagedQuery } from '../emptyPagedQuery.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressButtons } from '../scenarioSteps.js';

const LAB = { facilityId: 'sample-lab-doel' };
const LAB_TEST = { testId: 'sample-test-doel-lipid' };

const searchFor = text => page =>
  page.getByRole('textbox', { name: 'Search for a test or lab' }).fill(text);

const searchForMissingLab = async page => {
  await page.getByRole('textbox', { name: 'Search for a lab' }).fill('zzz');
  await page.getByText('No facility has this name').waitFor();
};

/** The sample data has a request in every status. */
const emptyQueue = page =>
  dispatchAction(page, 'api/queries/queryResultPatched', {
    queryCacheKey:
      'watchLabRequestQueue({"itemLimit":20,"sortOrder":"earliestVisit","status":"requested"})',
    patches: [{ op: 'replace', path: [], value: [] }],
  });

const buildRequestScenario = (route, login, state) => ({
  route,
  login,
  state,
  params: { requestId: `sample-lab-request-${state}` },
});

const buildPatientScenario = state => buildRequestScenario('LabRequest', 'patient', state);
const buildOperatorScenario = state =>
  buildRequestScenario('OperatorLabRequest', 'operator', state);
const visitForm = { route: 'LabVisit', login: 'patient', params: LAB_TEST };

const openReportForm = pressButtons('Attach report');

const attachReport = async page => {
  await openReportForm(page);
  await chooseFile(page, SAMPLE_PAGE_PATHS.report);
  await page.getByRole('button', { name: 'Page 1', exact: true }).waitFor();
};

export const diagnosticsScenarios = [
  { route: 'Diagnostics', state: 'filled' },
  { route: 'Diagnostics', state: 'offline' },
  { route: 'Diagnostics', state: 'loading', isOnboarded: false },
  { route: 'Diagnostics', state: 'error', isOnboarded: false },
  { route: 'Diagnostics', state: 'search', prepare: searchFor('sugar') },
  { route: 'Diagnostics', state: 'empty', prepare: searchFor('zzz') },
  ...listQueryScenarios({
    route: 'Lab',
    params: LAB,
    empty: { prepare: page => emptyPagedQuery(page, 'listLabTests') },
  }),
  ...listQueryScenarios({
    route: 'TestPrices',
    params: { testKey: 'lipid profile', name: 'Lipid profile' },
    empty: { params: { testKey: 'mri brain', name: 'MRI brain' } },
  }),
  ...listQueryScenarios(visitForm),
  { ...visitForm, state: 'invalid', prepare: pressButtons('Send request') },
  {
    ...visitForm,
    state: 'homeCollection',
    prepare: async page => {
      await page.getByRole('switch').click();
      await page.getByText('How to prepare').scrollIntoViewIfNeeded();
    },
  },
  ...listQueryScenarios({ route: 'LabRequests', login: 'patient', empty: { login: 'newPatient' } }),
  ...listQueryScenarios(buildPatientScenario('scheduled')),
  ...['requested', 'done', 'reported', 'cancelled'].map(buildPatientScenario),
  ...listQueryScenarios({
    route: 'LabRequestQueue',
    login: 'operator',
    empty: { prepare: emptyQueue },
  }),
  ...listQueryScenarios(buildOperatorScenario('requested')),
  ...['scheduled', 'done'].map(buildOperatorScenario),
  { ...buildOperatorScenario('requested'), state: 'scheduling', prepare: pressButtons('Schedule') },
  {
    ...buildOperatorScenario('requested'),
    state: 'declining',
    prepare: pressButtons('Cancel request'),
  },
  ...Object.entries({ empty: openReportForm, offline: openReportForm, filled: attachReport }).map(
    ([state, prepare]) => ({ ...buildOperatorScenario('done'), page: 'LabReport', state, prepare })
  ),
  ...listQueryScenarios({
    route: 'LabTestAdmin',
    login: 'operator',
    empty: { prepare: searchForMissingLab },
  }),
  ...listQueryScenarios({
    route: 'LabPriceList',
    login: 'operator',
    params: LAB,
    empty: { params: { facilityId: 'sample-lab-babui' } },
  }),
  ...listQueryScenarios({
    route: 'LabTestForm',
    login: 'operator',
    params: { ...LAB, ...LAB_TEST },
    empty: { params: LAB },
  }),
];
