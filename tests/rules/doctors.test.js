import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { EVERY_ACTOR, isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const PUBLIC_READ = { get: EVERY_ACTOR, list: EVERY_ACTOR };
const IS_VERIFIED = where('verification', '==', 'verified');

describe('a verified doctor', () => {
  rules.describeAccess({
    collectionPath: 'doctors',
    documentId: 'doctor',
    newDocumentId: 'owner',
    document: { userId: 'doctor', verification: 'verified', ratingAvg: 3 },
    listConstraints: [IS_VERIFIED],
    update: { ratingAvg: 5 },
    allowed: PUBLIC_READ,
  });
});

describe('an applicant', () => {
  rules.describeAccess({
    collectionPath: 'doctors',
    documentId: 'owner',
    document: { userId: 'owner', verification: 'pending' },
    listConstraints: [where('verification', '==', 'pending')],
    update: { verification: 'verified' },
    allowed: { get: ['owner', 'operator'], list: ['operator'] },
  });
});

rules.describeAccess({
  collectionPath: 'doctorIndex',
  document: { entries: {} },
  update: { entries: { doctor: '[]' } },
  allowed: PUBLIC_READ,
});

rules.describeAccess({
  collectionPath: 'slots',
  document: { doctorId: 'doctor', booked: true },
  update: { booked: false },
  allowed: PUBLIC_READ,
});

rules.describeAccess({
  collectionPath: 'slotTemplates',
  documentId: 'doctor',
  newDocumentId: 'otherDoctor',
  document: { userId: 'doctor', template: [] },
  update: { exceptions: [] },
  allowed: { get: ['doctor'] },
});

rules.describeAccess({
  collectionPath: 'doctorApplications',
  documentId: 'owner',
  newDocumentId: 'otherPatient',
  document: { userId: 'owner', status: 'pending' },
  update: { status: 'verified' },
  allowed: { get: ['owner', 'operator'], list: ['operator'] },
});

test.each(['doctors', 'slots', 'doctorIndex'])(
  'denies a list of %s without a limit',
  async name => {
    const unboundedQuery = query(collection(rules.getClient('guest'), name), IS_VERIFIED);

    expect(await isAllowed(getDocs(unboundedQuery))).toBe(false);
  }
);

test('lets a user read their application before it exists', async () => {
  expect(await isAllowed(getDoc(doc(rules.getClient('owner'), 'doctorApplications/owner')))).toBe(
    true
  );
});
