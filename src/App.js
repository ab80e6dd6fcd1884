import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { runTasks } from './actions/runTasks.js';
import { watchSession } from './authentication/watchSession.js';
import { useFirstPaintReport } from './hooks/useFirstPaintReport.js';
import { ServicesContext } from './hooks/useServices.js';
import { i18n } from './localization/i18n.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { selectHasPainted } from './selectors/runtime.js';
import { PAPER_THEME } from './styles/themes.js';
import { CrashMessage } from './widgets/CrashMessage.js';
import { ErrorBoundary } from './widgets/ErrorBoundary.js';
import { ToastProvider } from './widgets/ToastProvider.js';

/**
 * Runs the background tasks once the first screen has painted. It is outside the error boundary,
 * so that a crash stops none.
 */
const BackgroundTasks = () => {
  const dispatch = useDispatch();
  const hasPainted = useSelector(selectHasPainted);
  useEffect(() => (hasPainted ? dispatch(runTasks()) : undefined), [dispatch, hasPainted]);
  useEffect(() => (hasPainted ? dispatch(watchSession()) : undefined), [dispatch, hasPainted]);
  return null;
};

/** The background tasks also start when the first screen crashes. */
const CrashScreen = ({ onRetry }) => {
  useFirstPaintReport(true);
  return <CrashMessage onRetry={onRetry} />;
};

/** The whole app. An entry point builds `services` and passes them to `createAppStore`. */
export const App = ({ services, store, persistor }) => (
  <Provider store={store}>
    <PersistGate persistor={persistor}>
      <BackgroundTasks />
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider theme={PAPER_THEME}>
                <StatusBar barStyle="dark-content" />
                <ToastProvider>
                  <ErrorBoundary
                    crashReporter={services.crashReporter}
                    renderFallback={retry => <CrashScreen onRetry={retry} />}
                  >
                    <RootNavigator />
                  </ErrorBoundary>
                </ToastProvider>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </PersistGate>
  </Provider>
);
