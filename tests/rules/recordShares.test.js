import { where } from 'firebase/firestore';

import { setUpRules, SIGNED_IN_ACTORS } from '../support/setUpRules.js';

const rules = setUpRules();

const share = {
  userId: 'owner',
  profileId: 'owner_self',
  recordId: 'report',
  doctorId: 'doctor',
  doctorName: 'Ananya Sen',
  patient: { name: 'Rina Das', dob: '1959-01-04', sex: 'female' },
  grantedAt: 1,
};
const fixtures = {
  'records/report': { userId: 'owner', profileId: 'owner_self' },
  'records/foreign': { userId: 'otherPatient', profileId: 'owner_self' },
};

describe.each([
  ['userId', 'owner'],
  ['doctorId', 'doctor'],
])('listed by %s', (field, actor) => {
  rules.describeAccess({
    collectionPath: 'recordShares',
    documentId: 'report_doctor',
    document: share,
    fixtures,
    listConstraints: [where(field, '==', actor)],
    newDocumentId: 'report_otherDoctor',
    newDocument: { ...share, doctorId: 'otherDoctor' },
    update: { grantedAt: 2 },
    allowed: {
      get: ['owner', 'doctor'],
      list: [actor],
      create: ['owner'],
      update: ['owner'],
      delete: ['owner'],
    },
  });
});

describe('a missing share', () => {
  beforeEach(() => rules.writeDocuments(fixtures));

  test('is visible only to the owner of the record and the doctor in its id', async () => {
    expect(await rules.listReaders('recordShares/report_doctor')).toEqual(['owner', 'doctor']);
  });

  test('of a deleted record is visible to a signed-in user', async () => {
    expect(await rules.listReaders('recordShares/deleted_doctor')).toEqual(SIGNED_IN_ACTORS);
  });

  test('cannot be detected by deleting it', async () => {
    expect(await rules.listDeleters('recordShares/report_doctor')).toEqual([]);
  });
});

test.each([
  ['an extra field', 'report_doctor', { canEdit: true }],
  ['an id that names another doctor', 'report_otherDoctor', {}],
  ['the record of another user', 'foreign_doctor', { recordId: 'foreign' }],
  ['a record that does not exist', 'missing_doctor', { recordId: 'missing' }],
  ['another profile than that of the record', 'report_doctor', { profileId: 'other' }],
  ['a suspended doctor', 'report_suspendedDoctor', { doctorId: 'suspendedDoctor' }],
  ['a user who is not a doctor', 'report_otherPatient', { doctorId: 'otherPatient' }],
  ['an extra patient field', 'report_doctor', { patient: { ...share.patient, phone: '1' } }],
])('denies a share with %s', async (description, shareId, fields) => {
  await rules.writeDocuments(fixtures);

  expect(await rules.canSet('owner', `recordShares/${shareId}`, { ...share, ...fields })).toBe(
    false
  );
});

test('denies a suspended doctor their own share', async () => {
  await rules.writeDocuments({
    ...fixtures,
    'recordShares/report_suspendedDoctor': { ...share, doctorId: 'suspendedDoctor' },
  });

  expect(await rules.listReaders('recordShares/report_suspendedDoctor')).toEqual(['owner']);
});
