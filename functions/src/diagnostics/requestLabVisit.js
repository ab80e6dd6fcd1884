import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildLabRequest } from '@kushal/domain/diagnostics/buildLabRequest.js';
import { findVisitDateError, OPEN_STATUSES } from '@kushal/domain/diagnostics/labRequestRules.js';
import { MAX_OPEN_REQUEST_COUNT } from '@kushal/domain/diagnostics/limits.js';
import { requestLabVisitSchema } from '@kushal/domain/diagnostics/schemas.js';

import { commitWithRetry } from '../common/commitWithRetry.js';
import {
  getDocument,
  listDocuments,
  queryOwnDocuments,
  requireOwnDocument,
} from '../common/documents.js';

const requireOffer = async ({ testId, expectedPricePaise, homeCollection }, firestore) => {
  const labTest = await getDocument(firestore.doc(`labTests/${testId}`));
  if (!labTest?.active) throw new DomainError('test_unavailable');
  const lab = await getDocument(firestore.doc(`facilities/${labTest.facilityId}`));
  if (!lab?.verified) throw new DomainError('test_unavailable');
  if (homeCollection && !labTest.homeCollection) throw new DomainError('no_home_collection');
  if (labTest.pricePaise !== expectedPricePaise) throw new DomainError('test_price_changed');
  return { lab, labTest };
};

const requireServedAddress = async (addressId, userId, firestore) => {
  if (!addressId) throw new DomainError('collection_address_required');
  const address = await requireOwnDocument(firestore.doc(`addresses/${addressId}`), userId);
  const serviceArea = await getDocument(firestore.doc(`serviceAreas/${address.pinCode}`));
  if (!serviceArea?.active) throw new DomainError('collection_unserved');
  return address;
};

const assertNoConflict = async ({ requestId, profileId, testId, date }, userId, firestore) => {
  const openRequests = await listDocuments(
    queryOwnDocuments(firestore, 'labRequests', userId).where('status', 'in', OPEN_STATUSES)
  );
  // A concurrent retry may have created `requestId` itself, which the commit then detects.
  const isDuplicate = openRequests.some(
    request =>
      request.id !== requestId &&
      request.profileId === profileId &&
      request.testId === testId &&
      request.date === date
  );
  if (isDuplicate) throw new DomainError('duplicate_lab_request');
  if (openRequests.length >= MAX_OPEN_REQUEST_COUNT) throw new DomainError('too_many_lab_requests');
};

/** Creates a lab request. `requestId` is the idempotency key: a retry creates nothing more. */
export const requestLabVisit = {
  access: 'account',
  schema: requestLabVisitSchema,
  handle: ({ caller, data }, { firestore, clock }) =>
    commitWithRetry(firestore, async batch => {
      const { requestId, profileId, date, homeCollection, addressId } = data;
      const reference = firestore.doc(`labRequests/${requestId}`);
      const storedRequest = await getDocument(reference);
      if (storedRequest?.userId === caller.id) return { requestId };
      if (storedRequest) throw new DomainError('not_found');

      const [{ lab, labTest }, profile, address] = await Promise.all([
        requireOffer(data, firestore),
        requireOwnDocument(firestore.doc(`profiles/${profileId}`), caller.id),
        homeCollection ? requireServedAddress(addressId, caller.id, firestore) : null,
        assertNoConflict(data, caller.id, firestore),
      ]);
      const createdAt = clock.now();
      const dateError = findVisitDateError({ date, lab }, createdAt);
      if (dateError) throw new DomainError(dateError);

      batch.create(
        reference,
        buildLabRequest({ user: caller, profile, lab, labTest, date, address, createdAt })
      );
      return { requestId };
    }),
};
