import { buildRecord } from '@kushal/domain/records/buildRecord.js';
import { MAX_PAGE_COUNT, MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';
import { deleteDoc, doc, where } from 'firebase/firestore';

import { isAllowed, setUpRules, SIGNED_IN_ACTORS } from '../support/setUpRules.js';

const rules = setUpRules();

const record = buildRecord({
  userId: 'owner',
  profileId: 'owner_self',
  type: 'report',
  title: 'Lipid profile',
  date: '2027-01-04',
  fileIds: ['page0'],
  createdAt: 1,
});
const file = { userId: 'owner', recordId: 'created', byteCount: 100 };

/** Stores one file for each entry of `fieldsByPage`, and tries to create a record of them. */
const canCreateWithPages = async fieldsByPage => {
  const fileIds = fieldsByPage.map((_, index) => `page${index}`);
  await rules.writeDocuments(
    Object.fromEntries(
      fileIds.map((fileId, index) => [`files/${fileId}`, { ...file, ...fieldsByPage[index] }])
    )
  );
  return rules.canSet('owner', 'records/created', { ...record, fileIds });
};

rules.describeAccess({
  collectionPath: 'records',
  document: record,
  fixtures: {
    'files/page0': file,
    'recordShares/stored_doctor': { userId: 'owner' },
    'recordShares/stored_suspendedDoctor': { userId: 'owner' },
  },
  listConstraints: [where('userId', '==', 'owner')],
  update: { title: 'Cholesterol' },
  allowed: {
    get: ['owner', 'doctor'],
    list: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
});

test.each([
  ['an extra field', { isVerified: true }],
  ['another owner', { userId: 'otherPatient' }],
  ['a creation time that is text', { createdAt: 'today' }],
  ['an empty title', { title: '' }],
  ['a title of 101 characters', { title: 'a'.repeat(101) }],
  ['an unknown type', { type: 'invoice' }],
  ['a malformed date', { date: '4 January' }],
  ['a malformed condition code', { conditionCode: 'diabetes' }],
  ['an oversized search key', { searchKeys: ['a'.repeat(5000)] }],
  ['the profile of another user', { profileId: 'otherPatient_self' }],
  ['a doctor as its source', { source: 'doctor' }],
  ['prescription content', { prescription: { items: [] } }],
  ['no page', { fileIds: [] }],
  ['a page that does not exist', { fileIds: ['missing'] }],
])('denies a record with %s', async (description, fields) => {
  await rules.writeDocuments({ 'files/page0': file });

  expect(await rules.canSet('owner', 'records/created', { ...record, ...fields })).toBe(false);
});

describe('pages', () => {
  const fullPages = Array(MAX_PAGE_COUNT).fill({ byteCount: MAX_UPLOAD_BYTES / MAX_PAGE_COUNT });

  test('allows 8 pages that total 10 MB', async () => {
    expect(await canCreateWithPages(fullPages)).toBe(true);
  });

  test.each([
    ['total one byte over 10 MB', [{ byteCount: MAX_UPLOAD_BYTES }, { byteCount: 1 }]],
    ['number 9', Array(MAX_PAGE_COUNT + 1).fill({})],
    ['include a file of another user', [{}, { userId: 'otherPatient' }]],
    ['include a file of another record', [{}, { recordId: 'other' }]],
  ])('denies pages that %s', async (description, fieldsByPage) => {
    expect(await canCreateWithPages(fieldsByPage)).toBe(false);
  });
});

test.each([
  ['owner', { userId: 'otherPatient' }],
  ['pages', { fileIds: ['page1'] }],
  ['source', { source: 'lab' }],
  ['profile to that of another user', { profileId: 'otherPatient_self' }],
])('denies a change of the %s', async (description, fields) => {
  await rules.writeDocuments({ 'records/stored': record });

  expect(await rules.canSet('owner', 'records/stored', { ...record, ...fields })).toBe(false);
});

test("denies moving another user's record to the caller's profile", async () => {
  await rules.writeDocuments({ 'records/stored': record });
  const movedRecord = { ...record, profileId: 'otherPatient_self' };

  expect(await rules.canSet('otherPatient', 'records/stored', movedRecord)).toBe(false);
});

test('denies a doctor whose share came from another user', async () => {
  await rules.writeDocuments({
    'records/stored': record,
    'recordShares/stored_doctor': { userId: 'otherPatient' },
  });
  expect(await rules.listReaders('records/stored')).toEqual(['owner']);
});

describe.each(['doctor', 'lab'])('a record whose source is %s', source => {
  beforeEach(() => rules.writeDocuments({ 'records/stored': { ...record, source } }));

  test('cannot be edited by its owner', async () => {
    const editedRecord = { ...record, source, title: 'Edited' };

    expect(await rules.canSet('owner', 'records/stored', editedRecord)).toBe(false);
  });

  test('can be deleted by its owner', async () => {
    expect(await isAllowed(deleteDoc(doc(rules.getClient('owner'), 'records/stored')))).toBe(true);
  });
});

test('shows a signed-in user that a record is missing', async () => {
  expect(await rules.listReaders('records/missing')).toEqual(SIGNED_IN_ACTORS);
});
