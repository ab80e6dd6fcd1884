import { where } from 'firebase/firestore';

import { EVERY_ACTOR, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

describe.each([
  ['userId', 'owner', 'doctor', { get: ['owner', 'doctor'], list: ['owner'] }],
  ['doctorId', 'doctor', 'doctor', { get: ['owner', 'doctor'], list: ['doctor'] }],
  ['doctorId', 'suspendedDoctor', 'suspendedDoctor', { get: ['owner'] }],
])('appointments listed by %s %s', (fieldName, value, doctorId, allowed) => {
  rules.describeAccess({
    collectionPath: 'appointments',
    document: { userId: 'owner', doctorId, status: 'requested' },
    listConstraints: [where(fieldName, '==', value)],
    update: { status: 'confirmed' },
    allowed,
  });
});

describe.each([
  ['doctor', EVERY_ACTOR],
  ['suspendedDoctor', ['operator']],
])('reviews of %s', (doctorId, readers) => {
  rules.describeAccess({
    collectionPath: 'reviews',
    document: { doctorId, stars: 1, text: '' },
    listConstraints: [where('doctorId', '==', doctorId)],
    update: { stars: 5 },
    allowed: { get: readers, list: readers },
  });
});

rules.testListLimit('reviews', 50, where('doctorId', '==', 'doctor'));
