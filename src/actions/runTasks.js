import { addListener } from '@reduxjs/toolkit';

import { api } from '../database/api.js';
import { connectionChanged } from '../reducers/runtime.js';
import { selectIsOnline } from '../selectors/runtime.js';
import { selectAuthenticatedUserId } from '../selectors/session.js';
import { resetConnectionOnDemand } from '../sync/resetConnectionOnDemand.js';
import { accountTasks } from './tasks/account.js';
import { facilitiesTasks } from './tasks/facilities.js';
import { ordersTasks } from './tasks/orders.js';
import { remindersTasks } from './tasks/reminders.js';

/**
 * A task is a thunk creator whose thunk starts background work and returns a function that stops
 * it. `app` tasks run while the app is open, and `account` tasks while a user is authenticated.
 */
const AREA_TASKS = [accountTasks, ordersTasks, remindersTasks, facilitiesTasks];

const startAll = tasks => dispatch => {
  const stopFunctions = tasks.map(task => dispatch(task()));
  return () => stopFunctions.forEach(stop => stop());
};

const watchConnection =
  () =>
  (dispatch, getState, { networkMonitor }) =>
    networkMonitor.subscribe(isOnline => {
      if (isOnline === selectIsOnline(getState())) return;
      dispatch(connectionChanged(isOnline));
      dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
    });

const runAccountTasks = () => (dispatch, getState) => {
  let stopTasks;
  const restartTasks = () => {
    stopTasks?.();
    stopTasks = selectAuthenticatedUserId(getState())
      ? dispatch(startAll(AREA_TASKS.flatMap(tasks => tasks.account)))
      : null;
  };
  const hasUserChanged = (action, state, previousState) =>
    selectAuthenticatedUserId(state) !== selectAuthenticatedUserId(previousState);

  const removeListener = dispatch(addListener({ predicate: hasUserChanged, effect: restartTasks }));
  restartTasks();
  return () => {
    removeListener();
    stopTasks?.();
  };
};

/** Starts every background task, and returns a function that stops them. */
export const runTasks = () =>
  startAll([
    watchConnection,
    resetConnectionOnDemand,
    runAccountTasks,
    ...AREA_TASKS.flatMap(tasks => tasks.app),
  ]);
