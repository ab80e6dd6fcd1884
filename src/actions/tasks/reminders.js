import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { getLogSyncDate } from '@kushal/domain/reminders/getLogSyncDate.js';
import { HISTORY_DAY_COUNT } from '@kushal/domain/reminders/limits.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';
import { addListener } from '@reduxjs/toolkit';
import { limit, orderBy, where } from 'firebase/firestore';
import { AppState } from 'react-native';

import { queryOwnDocuments } from '../../database/documents.js';
import { listenWithBackoff } from '../../database/listenWithBackoff.js';
import { writeQueued } from '../../reducers/outbox.js';
import {
  confirmedAppointmentsReceived,
  reconciliationRequested,
} from '../../reducers/reminders.js';
import { documentsReceived } from '../../reducers/replica.js';
import { routeRequested } from '../../reducers/runtime.js';
import { selectReplicaTime } from '../../selectors/replica.js';
import { selectUserId } from '../../selectors/session.js';
import { watchReplica } from '../../sync/watchReplica.js';
import { deleteProfileReminders } from '../reminders.js';

const MAX_APPOINTMENT_COUNT = 20;

/** Permissions change in the system's settings, so each return to the app reconciles. */
const watchForeground = () => dispatch => {
  dispatch(reconciliationRequested());
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') dispatch(reconciliationRequested());
  });
  return () => subscription.remove();
};

/** React Native has no event for a change of time zone. */
const watchTimeZone = () => dispatch => {
  let utcOffset = new Date().getTimezoneOffset();
  const timer = setInterval(() => {
    const currentOffset = new Date().getTimezoneOffset();
    if (currentOffset !== utcOffset) dispatch(reconciliationRequested());
    utcOffset = currentOffset;
  }, MINUTE_MS);
  return () => clearInterval(timer);
};

const openInitialRoute =
  () =>
  (dispatch, getState, { notificationScheduler, crashReporter }) => {
    notificationScheduler
      .getInitialRoute()
      .then(route => route && dispatch(routeRequested(route)), crashReporter.reportError);
    return () => {};
  };

/** Listens to the recent logs only, and keeps the rest of the history from the replica. */
const watchDoseLogs =
  () =>
  (dispatch, getState, { firestore }) => {
    const collectionName = 'doseLogs';
    const historyDate = getLocalDate(Date.now(), -HISTORY_DAY_COUNT);
    const syncDate = getLogSyncDate(selectReplicaTime(getState(), collectionName), Date.now());
    const logsQuery = queryOwnDocuments(
      { firestore, userId: selectUserId(getState()) },
      collectionName,
      where('date', '>=', syncDate)
    );
    return listenWithBackoff(logsQuery, {
      onData: recentLogs => {
        const olderLogs = Object.values(getState().replica.documents.doseLogs).filter(
          ({ date }) => date >= historyDate && date < syncDate
        );
        const documents = [...olderLogs, ...recentLogs];
        dispatch(documentsReceived({ collectionName, documents, receivedAt: Date.now() }));
      },
    });
  };

const watchConfirmedAppointments =
  () =>
  (dispatch, getState, { firestore }) => {
    const appointmentsQuery = queryOwnDocuments(
      { firestore, userId: selectUserId(getState()) },
      'appointments',
      where('status', '==', 'confirmed'),
      where('start', '>', Date.now()),
      orderBy('start'),
      limit(MAX_APPOINTMENT_COUNT)
    );
    const pickFields = ({ id, status, start, mode, doctorName }) => ({
      id,
      status,
      start,
      mode,
      doctorName,
    });
    return listenWithBackoff(appointmentsQuery, {
      onData: appointments => dispatch(confirmedAppointmentsReceived(appointments.map(pickFields))),
    });
  };

const watchProfileDeletions = () =>
  addListener({
    actionCreator: writeQueued,
    effect: async ({ payload: { collectionName, documentId, operation } }, { dispatch }) => {
      if (collectionName !== 'profiles' || operation !== 'delete') return;
      await dispatch(deleteProfileReminders(documentId));
    },
  });

export const remindersTasks = {
  app: [watchForeground, watchTimeZone, openInitialRoute, watchProfileDeletions],
  account: [() => watchReplica('reminders'), watchDoseLogs, watchConfirmedAppointments],
};
