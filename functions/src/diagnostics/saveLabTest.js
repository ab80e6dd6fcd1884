import { DomainError } from '@kushal/domain/common/DomainError.js';
import { saveLabTestSchema } from '@kushal/domain/diagnostics/schemas.js';
import { updateTestNames } from '@kushal/domain/diagnostics/updateTestNames.js';
import { buildNameKey } from '@kushal/domain/facilities/buildNameKey.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, upsertIfUnchanged } from '../common/commitWithRetry.js';
import { listDocuments, requireDocument } from '../common/documents.js';
import { diffFields } from '../common/diffFields.js';

const assertUniqueName = async (testId, { facilityId, testKey }, firestore) => {
  const sameNameTests = await listDocuments(
    firestore
      .collection('labTests')
      .where('facilityId', '==', facilityId)
      .where('testKey', '==', testKey)
  );
  if (sameNameTests.some(({ id }) => id !== testId)) throw new DomainError('duplicate_test');
};

/** Creates or edits a lab's test, and updates the index of test names in the same commit. */
export const saveLabTest = {
  access: 'operator',
  schema: saveLabTestSchema,
  handle: async ({ caller, data: { testId, facilityId, fields } }, services) => {
    const { firestore } = services;
    const labTest = { ...fields, facilityId, testKey: buildNameKey(fields.name) };
    if (labTest.testKey === '') throw new DomainError('invalid_test_name');
    await requireDocument(firestore.doc(`facilities/${facilityId}`));

    return commitWithRetry(firestore, async batch => {
      // Every save writes the index, so its precondition also guards the reads that follow it.
      const index = await firestore.doc('labTestIndex/names').get();
      const snapshot = await firestore.doc(`labTests/${testId}`).get();
      await assertUniqueName(testId, labTest, firestore);

      const before = snapshot.data();
      const tests = updateTestNames(index.get('tests') ?? [], { before, after: labTest });
      upsertIfUnchanged(batch, index, { tests });
      batch.set(snapshot.ref, labTest);
      addAuditEvent(
        batch,
        {
          caller,
          action: 'save_lab_test',
          targetPath: snapshot.ref.path,
          ...diffFields(before, fields),
        },
        services
      );
      return { testId };
    });
  },
};
