import { EMPTY_SCHEMA } from '@kushal/domain/common/schemaTypes.js';

import { queryOwnDocuments, writeEachDocument } from '../common/documents.js';

export const markNotificationsRead = {
  access: 'account',
  schema: EMPTY_SCHEMA,
  handle: ({ caller }, { firestore, clock }) =>
    writeEachDocument(
      queryOwnDocuments(firestore, 'notifications', caller.id).where('readAt', '==', null),
      (batch, snapshot) => batch.update(snapshot.ref, { readAt: clock.now() })
    ),
};
