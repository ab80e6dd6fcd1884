import { randomUUID } from 'node:crypto';

import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { canAttachReport } from '@kushal/domain/diagnostics/labRequestRules.js';
import { attachLabReportSchema } from '@kushal/domain/diagnostics/schemas.js';
import { MAX_TITLE_LENGTH } from '@kushal/domain/records/schemas.js';

import { getDocument, requireDocument } from '../common/documents.js';
import { copyFiles } from '../records/copyFiles.js';
import { createServerRecord } from '../records/createServerRecord.js';
import { deleteFiles } from '../records/deleteFiles.js';
import { notifyPatient } from './notifyPatient.js';
import { updateAsOperator } from './updateAsOperator.js';

/** The report of a deleted profile goes to the self profile, under the patient's name. */
const buildReportFields = async ({ userId, profileId, patient, test, date }, firestore) => {
  const profile = await getDocument(firestore.doc(`profiles/${profileId}`));
  const hasProfile = profile?.userId === userId;
  return {
    userId,
    profileId: hasProfile ? profileId : buildSelfProfileId(userId),
    title: hasProfile ? test : `${patient.name}: ${test}`.slice(0, MAX_TITLE_LENGTH),
    type: 'report',
    source: 'lab',
    date,
  };
};

/** Copies the operator's uploaded pages into a new record that the patient owns. */
export const attachLabReport = {
  access: 'operator',
  schema: attachLabReportSchema,
  handle: async ({ caller, data: { requestId, fileIds: uploadIds } }, services) => {
    const request = await requireDocument(services.firestore.doc(`labRequests/${requestId}`));
    if (!canAttachReport(request)) throw new DomainError('lab_request_changed');

    const recordId = randomUUID();
    const { userId } = request;
    const fields = await buildReportFields(request, services.firestore);
    const fileIds = await copyFiles(
      { fileIds: uploadIds, sourceUserId: caller.id, userId, kind: 'record', recordId },
      services
    );
    try {
      await updateAsOperator(
        {
          caller,
          action: 'attach_lab_report',
          requestId,
          isAllowed: canAttachReport,
          changes: { reportRecordId: recordId },
          addWrites: batch =>
            createServerRecord(batch, { ...fields, id: recordId, fileIds }, services),
        },
        services
      );
    } catch (error) {
      await deleteFiles(fileIds, services);
      throw error;
    }
    await notifyPatient(request, 'labReportReady', services);
    return { requestId };
  },
};
