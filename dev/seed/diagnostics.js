import { addDays, DAY_MS, getKolkataDate, HOUR_MS } from '@kushal/domain/common/time.js';
import { buildLabRequest } from '@kushal/domain/diagnostics/buildLabRequest.js';
import { updateTestNames } from '@kushal/domain/diagnostics/updateTestNames.js';
import { buildNameKey } from '@kushal/domain/facilities/buildNameKey.js';

import { getDocument } from '../../functions/src/common/documents.js';
import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { writeDocuments } from './writeDocuments.js';

/** Id, name, base price in rupees, whether it can be collected at home, preparation. */
const SAMPLE_TESTS = [
  ['cbc', 'Complete blood count (CBC)', 300, true, ''],
  ['sugar', 'Fasting blood sugar', 80, true, 'Take only water for 8 hours before the test.'],
  ['hba1c', 'HbA1c', 450, true, ''],
  ['lipid', 'Lipid profile', 600, true, 'Take only water for 10 to 12 hours before the test.'],
  ['thyroid', 'Thyroid profile', 500, true, 'Tell the lab if you take thyroid medicine.'],
  ['kidney', 'Kidney function test', 700, true, ''],
  ['urine', 'Urine routine', 150, true, 'Bring the first urine of the morning.'],
  ['ecg', 'ECG', 250, false, 'Wear a loose top.'],
  ['x-ray', 'Chest X-ray', 350, false, 'Leave chains and other metal at home.'],
  ['ultrasound', 'Ultrasound, whole abdomen', 1200, false, 'Come with a full bladder.'],
];

const SAMPLE_LABS = [
  { labId: 'doel', priceFactor: 1, testCount: 10 },
  { labId: 'tuntuni', priceFactor: 0.8, testCount: 7 },
  { labId: 'nilkantha', priceFactor: 1.4, testCount: 10 },
  { labId: 'shalik', priceFactor: 0.9, testCount: 8 },
];

const buildLabTests = ({ labId, priceFactor, testCount }) =>
  SAMPLE_TESTS.slice(0, testCount).map(([id, name, rupees, homeCollection, preparation]) => [
    `labTests/sample-test-${labId}-${id}`,
    {
      facilityId: `sample-lab-${labId}`,
      name,
      testKey: buildNameKey(name),
      pricePaise: Math.round((rupees * priceFactor) / 10) * 1000,
      preparation,
      homeCollection,
      active: true,
    },
  ]);

const seedLabRequests = async ({ firestore, clock }) => {
  const now = clock.now();
  const readDocument = documentPath => getDocument(firestore.doc(documentPath));

  const buildRequest = async ({ testId, profileId, dayOffset, isAtHome = false, ...changes }) => ({
    ...buildLabRequest({
      user: LOGINS.patient,
      profile: await readDocument(`profiles/${profileId ?? SAMPLE_IDS.selfProfile}`),
      lab: await readDocument('facilities/sample-lab-doel'),
      labTest: await readDocument(`labTests/sample-test-doel-${testId}`),
      date: addDays(getKolkataDate(now), dayOffset),
      address: isAtHome ? await readDocument(`addresses/${SAMPLE_IDS.address}`) : null,
      createdAt: now + Math.min(dayOffset - 2, 0) * DAY_MS - HOUR_MS,
    }),
    ...changes,
  });

  const buildDoneRequest = ({ dayOffset, ...fields }) =>
    buildRequest({
      ...fields,
      dayOffset,
      status: 'done',
      time: '08:00',
      scheduledAt: now + (dayOffset - 1) * DAY_MS,
      doneAt: now + dayOffset * DAY_MS,
    });

  await writeDocuments(firestore, {
    'labRequests/sample-lab-request-requested': await buildRequest({
      testId: 'ecg',
      profileId: SAMPLE_IDS.parentProfile,
      dayOffset: 3,
    }),
    'labRequests/sample-lab-request-scheduled': await buildRequest({
      testId: 'sugar',
      dayOffset: 1,
      isAtHome: true,
      status: 'scheduled',
      time: '07:30',
      scheduledAt: now - DAY_MS,
    }),
    'labRequests/sample-lab-request-done': await buildDoneRequest({
      testId: 'thyroid',
      dayOffset: -1,
    }),
    'labRequests/sample-lab-request-reported': await buildDoneRequest({
      testId: 'lipid',
      dayOffset: -9,
      reportRecordId: 'sample-record-report',
    }),
    'labRequests/sample-lab-request-cancelled': await buildRequest({
      testId: 'x-ray',
      dayOffset: -30,
      status: 'cancelled',
      cancelledAt: now - 31 * DAY_MS,
      cancellationReason: 'The X-ray machine is under repair this week.',
    }),
  });
};

export const seedDiagnostics = async services => {
  const labTests = Object.fromEntries(SAMPLE_LABS.flatMap(buildLabTests));
  const tests = Object.values(labTests).reduce(
    (index, labTest) => updateTestNames(index, { before: null, after: labTest }),
    []
  );
  await writeDocuments(services.firestore, { ...labTests, 'labTestIndex/names': { tests } });
  await seedLabRequests(services);
};
