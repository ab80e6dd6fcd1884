import { buildObjectSchema, ID_SCHEMA } from '@kushal/domain/common/schemaTypes.js';

import { deleteDocuments, queryOwnDocuments } from '../common/documents.js';
import { joinVideoVisit } from './joinVideoVisit.js';

/** A participant deletes their signal on leaving. This removes those of an app that was killed. */
const deleteExpiredSignals = ({ firestore, clock }) =>
  deleteDocuments(firestore.collection('callSignals').where('closesAt', '<=', clock.now()));

export const videoArea = {
  callables: {
    joinVideoVisit: {
      access: 'account',
      schema: buildObjectSchema({ appointmentId: ID_SCHEMA }),
      handle: joinVideoVisit,
    },
  },
  jobs: { deleteExpiredSignals: { intervalMinutes: 60, run: deleteExpiredSignals } },
  deleteUserData: (userId, { firestore }) =>
    deleteDocuments(queryOwnDocuments(firestore, 'callSignals', userId)),
};
