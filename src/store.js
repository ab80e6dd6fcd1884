import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createMigrate, KEY_PREFIX, persistReducer, persistStore } from 'redux-persist';

import { startNotifications } from './actions/startNotifications.js';
import { api } from './database/api.js';
import { validateSlices } from './generated/storedStateValidators.js';
import { applyLanguage } from './localization/i18n.js';
import { appointmentsReducer } from './reducers/appointments.js';
import { cartReducer } from './reducers/cart.js';
import { catalogueReducer } from './reducers/catalogue.js';
import { chatReducer } from './reducers/chat.js';
import { facilitiesReducer } from './reducers/facilities.js';
import { outboxReducer } from './reducers/outbox.js';
import { remindersReducer } from './reducers/reminders.js';
import { replicaReducer } from './reducers/replica.js';
import { runtimeReducer, storageWriteFailed } from './reducers/runtime.js';
import { sessionReducer } from './reducers/session.js';
import { settingsReducer } from './reducers/settings.js';
import { selectOutboxEntries } from './selectors/outbox.js';
import { selectLanguage } from './selectors/settings.js';
import { mergeServices } from './utilities/mergeServices.js';

/** Each slice has its own storage key, so a corrupt or large one does not affect the others. */
const PERSISTED_REDUCERS = {
  appointments: appointmentsReducer,
  cart: cartReducer,
  catalogue: catalogueReducer,
  chat: chatReducer,
  facilities: facilitiesReducer,
  outbox: outboxReducer,
  reminders: remindersReducer,
  replica: replicaReducer,
  session: sessionReducer,
  settings: settingsReducer,
};

const STORAGE_VERSION = 1;

/** `MIGRATIONS[sliceName][version]` converts a slice that the previous version stored. */
const MIGRATIONS = {};

/** Migrates a stored slice. One of the wrong shape would crash every launch, so it is discarded. */
const createSliceLoader = (key, crashReporter) => async (storedState, version) => {
  const state = await createMigrate(MIGRATIONS[key] ?? {})(storedState, version);
  if (validateSlices({ [key]: state })) return state;
  crashReporter.reportError(new Error(`The stored slice "${key}" does not match its schema`));
  return undefined;
};

/** A breadcrumb is only the action's type, because a payload can hold health data. */
const createBreadcrumbMiddleware = crashReporter => () => next => action => {
  crashReporter.leaveBreadcrumb(action.type);
  return next(action);
};

/**
 * Creates the store. Thunks and endpoints get `services` as their extra argument, with
 * `flushStorage()`. `rehydration` resolves when the persisted state is loaded.
 */
export const createAppStore = services => {
  const handleWriteFailure = key => {
    store.dispatch(storageWriteFailed());
    // The stored outbox may list sent writes, which the next launch would repeat over newer ones.
    if (key === 'outbox' && selectOutboxEntries(store.getState()).length === 0) {
      services.storage.removeItem(`${KEY_PREFIX}${key}`).catch(services.crashReporter.reportError);
    }
  };

  const persistSlice = ([key, reducer]) => {
    const config = {
      key,
      storage: services.storage,
      version: STORAGE_VERSION,
      migrate: createSliceLoader(key, services.crashReporter),
      // After its default timeout, redux-persist would overwrite the stored state with an empty one.
      timeout: 0,
      writeFailHandler: () => handleWriteFailure(key),
    };
    return [key, persistReducer(config, reducer)];
  };

  const extraArgument = mergeServices(services, { flushStorage: () => persistor.flush() });

  const store = configureStore({
    reducer: {
      ...Object.fromEntries(Object.entries(PERSISTED_REDUCERS).map(persistSlice)),
      runtime: runtimeReducer,
      [api.reducerPath]: api.reducer,
    },
    middleware: getDefaultMiddleware =>
      // The two checks walk the whole state on each action, which holds thousands of facilities.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: extraArgument }).middleware)
        .concat(api.middleware, createBreadcrumbMiddleware(services.crashReporter)),
    devTools: false,
  });

  store.subscribe(() => applyLanguage(selectLanguage(store.getState())));

  let persistor;
  const rehydration = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });

  // A notification's button can start the app with no component mounted.
  store.dispatch(startNotifications(rehydration));

  return { store, persistor, rehydration };
};
