import { listNotifiedDoses } from '@kushal/domain/reminders/notifiedDoses.js';
import { addListener } from '@reduxjs/toolkit';

import { reconciliationFinished, reconciliationRequested } from '../reducers/reminders.js';
import { routeRequested } from '../reducers/runtime.js';
import { sessionEnded } from '../reducers/session.js';
import { selectNotificationSources } from '../selectors/reminders.js';
import { selectAuthenticatedUserId, selectUserId } from '../selectors/session.js';
import { buildNotificationLabels, describeSubject } from '../sync/describeNotifications.js';
import { reconcileTriggers } from '../sync/reconcileTriggers.js';
import { runOutbox } from '../sync/runOutbox.js';
import { waitForOutbox } from '../sync/writes.js';
import { answerDoses } from './reminders.js';

/** Never rejects: a failure is stored, and the pages show it. */
const reconcileNotifications =
  () =>
  async (dispatch, getState, { notificationScheduler: scheduler, crashReporter }) => {
    const sources = selectNotificationSources(getState());
    let restrictions = [];
    let hasFailed = false;
    try {
      restrictions = await scheduler.listRestrictions();
      await scheduler.configure(buildNotificationLabels(sources.language));
      await reconcileTriggers({
        sources,
        scheduler,
        describeSubject: subject => describeSubject(subject, sources),
        clock: Date,
      });
    } catch (error) {
      // iOS refuses every trigger while notifications are denied, which has its own notice.
      hasFailed = !restrictions.includes('notifications');
      if (hasFailed) crashReporter.reportError(error);
    }
    dispatch(reconciliationFinished({ restrictions, hasFailed }));
  };

/** An inbox alert has no subject, so reconciliation would leave it for the phone's next user. */
const dismissAllNotifications =
  () =>
  async (dispatch, getState, { notificationScheduler: scheduler, crashReporter }) => {
    try {
      await scheduler.dismiss((await scheduler.listDisplayed()).map(({ id }) => id));
    } catch (error) {
      crashReporter.reportError(error);
    }
  };

const applyNotificationEvent =
  ({ type, actionId, subject, route }) =>
  async (dispatch, getState) => {
    if (type === 'pressed' && route) dispatch(routeRequested(route));
    if (type !== 'action') return;
    const sources = selectNotificationSources(getState());
    await dispatch(
      answerDoses(listNotifiedDoses({ subject, ...sources, now: Date.now() }), actionId)
    );
  };

/** With no screen mounted the outbox is not running, and another phone would ask for the dose. */
const sendAnswersInBackground =
  () =>
  async (dispatch, getState, { auth }) => {
    const userId = selectUserId(getState());
    if (!userId || selectAuthenticatedUserId(getState())) return;
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) return;
    const stopOutbox = dispatch(runOutbox());
    // After a timeout the answers stay queued until the next attempt.
    await Promise.allSettled([dispatch(waitForOutbox())]);
    stopOutbox();
  };

/**
 * Keeps the phone's triggers equal to the store's state and handles notification events, for the
 * life of the store. It needs no mounted component, so it also serves the background handler.
 * Nothing runs before `rehydration` resolves, because an empty state would cancel every trigger.
 */
export const startNotifications =
  rehydration =>
  (dispatch, getState, { notificationScheduler }) => {
    let latestRun = rehydration;
    let isRunQueued = false;

    // Runs are sequential, and requests made during one run share the next.
    const queueReconciliation = () => {
      if (isRunQueued) return latestRun;
      isRunQueued = true;
      latestRun = latestRun.then(() => {
        isRunQueued = false;
        return dispatch(reconcileNotifications());
      });
      return latestRun;
    };

    const needsReconciliation = (action, state, previousState) =>
      reconciliationRequested.match(action) ||
      selectNotificationSources(previousState) !== selectNotificationSources(state);
    rehydration.then(() =>
      dispatch(addListener({ predicate: needsReconciliation, effect: queueReconciliation }))
    );

    dispatch(
      addListener({
        actionCreator: sessionEnded,
        effect: () => dispatch(dismissAllNotifications()),
      })
    );

    // The system may end the process once this resolves, so it awaits storage and the triggers.
    notificationScheduler.subscribe(async event => {
      await rehydration;
      await dispatch(applyNotificationEvent(event));
      await queueReconciliation();
      if (event.type === 'action') await dispatch(sendAnswersInBackground());
    });
  };
