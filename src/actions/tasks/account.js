import { describeNotification } from '../../localization/describeNotification.js';
import { getTranslator } from '../../localization/i18n.js';
import { selectUserId } from '../../selectors/session.js';
import { selectLanguage } from '../../selectors/settings.js';
import { runOutbox } from '../../sync/runOutbox.js';
import { watchReplica } from '../../sync/watchReplica.js';

/** The user's own tap causes these, and the open screen already shows the result. */
const SILENT_NOTIFICATION_TYPES = [
  'order_placed',
  'order_cancelled_by_patient',
  'order_prescription_replaced',
  'order_switched_to_cash',
  'order_utr_submitted',
];

/** Shows each new inbox entry as a system notification while the app runs. */
const showInboxAlerts =
  () =>
  (dispatch, getState, { pushGateway, notificationScheduler, crashReporter }) =>
    pushGateway.register(selectUserId(getState()), notification => {
      if (SILENT_NOTIFICATION_TYPES.includes(notification.type)) return;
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
