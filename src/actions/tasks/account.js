import { describeNotification } from '../../localization/describeNotification.js';
import { getTranslator } from '../../localization/i18n.js';
import { selectUserId } from '../../selectors/session.js';
import { selectLanguage } from '../../selectors/settings.js';
import { runOutbox } from '../../sync/runOutbox.js';
import { watchReplica } from '../../sync/watchReplica.js';

/** Shows each new inbox entry as a system notification while the app runs. */
const showInboxAlerts =
  () =>
  (dispatch, getState, { pushGateway, notificationScheduler, crashReporter }) =>
    pushGateway.register(selectUserId(getState()), notification => {
      const t = getTranslator(selectLanguage(getState()), 'common');
      const alert = {
        title: t('appName'),
        body: describeNotification(t, notification),
        route: notification.route,
      };
      notificationScheduler.displayNow(alert).catch(crashReporter.reportError);
    });

export const accountTasks = {
  app: [],
  account: [
    runOutbox,
    showInboxAlerts,
    () => watchReplica('profiles'),
    () => watchReplica('addresses'),
  ],
};
