import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildRecord } from '@kushal/domain/records/buildRecord.js';
import { buildSearchKeys } from '@kushal/domain/records/searchKeys.js';
import { buildShare, buildShareId } from '@kushal/domain/records/shares.js';

import { recordsApi } from '../database/records/recordsApi.js';
import { sharesApi } from '../database/records/sharesApi.js';
import { selectProfilesById } from '../selectors/account.js';
import { selectUserId } from '../selectors/session.js';
import { queueSet, queueUpdate, waitForOutbox } from '../sync/writes.js';
import { toAppError } from '../utilities/toAppError.js';

/**
 * Runs a mutation after the pending writes, which may create what it refers to. Without a
 * connection it rejects with `offlineReason`.
 */
const mutateAfterOutbox = (endpoint, argument, offlineReason) => async dispatch => {
  try {
    await dispatch(waitForOutbox());
    await dispatch(endpoint.initiate(argument, { track: false })).unwrap();
  } catch (error) {
    throw toAppError(error).reason === 'unreachable' ? new DomainError(offlineReason) : error;
  }
};

/** Stores a record whose `fileIds` are uploaded. Resolves when the server has it. */
export const addRecord =
  ({ id, ...fields }) =>
  (dispatch, getState) => {
    const record = buildRecord({
      ...fields,
      userId: selectUserId(getState()),
      createdAt: Date.now(),
    });
    return dispatch(
      mutateAfterOutbox(recordsApi.endpoints.createRecord, { ...record, id }, 'upload_failed')
    );
  };

export const editRecord = (recordId, details) =>
  queueUpdate('records', recordId, { ...details, searchKeys: buildSearchKeys(details) });

export const deleteRecord = recordId =>
  mutateAfterOutbox(recordsApi.endpoints.deleteRecord, { recordId }, 'delete_needs_connection');

/** Queues a share of `record` with `doctor` (`{ id, name }`). Sharing again is harmless. */
export const shareRecord =
  ({ record, doctor }) =>
  async (dispatch, getState) => {
    const patient = selectProfilesById(getState())[record.profileId];
    if (!patient) throw new DomainError('record_profile_missing');
    const share = buildShare({ record, doctor, patient, grantedAt: Date.now() });
    await dispatch(queueSet('recordShares', buildShareId(record.id, doctor.id), share));
  };

/** Resolves when the doctor has lost access. It is never queued. */
export const revokeShare = ({ recordId, doctorId }) =>
  mutateAfterOutbox(
    sharesApi.endpoints.revokeShare,
    { recordId, doctorId },
    'revoke_needs_connection'
  );
