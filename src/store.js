import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';

import { startNotifications } from './actions/startNotifications.js';
import { api } from './database/api.js';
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
import { selectLanguage } from './selectors/settings.js';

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
  const persistSlice = ([key, reducer]) => {
    const config = {
      key,
      storage: services.storage,
      version: STORAGE_VERSION,
      migrate: createMigrate(MIGRATIONS[key] ?? {}),
      // After its default timeout, redux-persist would overwrite the stored state with an empty one.
      timeout: 0,
      writeFailHandler: () => store.dispatch(storageWriteFailed()),
    };
    return [key, persistReducer(config, reducer)];
  };

  const extraArgument = { ...services, flushStorage: () => persistor.flush() };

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
