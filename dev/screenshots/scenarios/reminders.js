import { getKolkataDate, getKolkataInstant } from '@kushal/domain/common/time.js';

import { dispatchAction } from '../../preview/openPreview.js';
import { freezeReplica, listReplicaScenarios } from '../replicaScenarios.js';
import { pressFirstButtons } from '../scenarioSteps.js';

const TELVORA_PARAMS = { reminderId: 'sample-reminder-telvora' };

/** The page starts at this time, because a jump of its clock fires the alerts that it skips. */
const MORNING = getKolkataInstant(getKolkataDate(Date.now()), '09:41');

const waitForReplica = page =>
  page.waitForFunction(() => {
    const { receivedAt } = window.kushal.store.getState().replica;
    return receivedAt.profiles && receivedAt.reminders && receivedAt.doseLogs;
  });

const setReplica = (page, collectionName, documents) =>
  dispatchAction(page, 'replica/documentsReceived', {
    collectionName,
    documents,
    receivedAt: Date.now(),
  });

const disconnectReplica = async page => {
  await waitForReplica(page);
  await freezeReplica(page);
};

/** Shows the same morning at any hour: 08:00 is taken and 09:30 is due. Nothing reaches the server. */
const showMorning = async page => {
  const today = getKolkataDate(MORNING);
  await disconnectReplica(page);
  const logs = await page.evaluate(() =>
    Object.values(window.kushal.store.getState().replica.documents.doseLogs)
  );
  const morningLogs = ['glucorin', 'amlodipine'].map(name => ({
    id: `sample-reminder-${name}_${today}_0800`,
    reminderId: `sample-reminder-${name}`,
    date: today,
    time: '08:00',
    status: 'taken',
    answeredAt: getKolkataInstant(today, '08:04'),
  }));
  await setReplica(page, 'doseLogs', [...logs.filter(({ date }) => date < today), ...morningLogs]);
  await dispatchAction(page, 'reminders/reconciliationRequested');
};

const linkDiscontinuedProduct = async page => {
  await waitForReplica(page);
  const reminder = await page.evaluate(
    ({ reminderId }) => window.kushal.store.getState().replica.documents.reminders[reminderId],
    TELVORA_PARAMS
  );
  await setReplica(page, 'reminders', [
    { ...reminder, label: 'Gastrinor 40', productId: 'sample-gastrinor-40-capsule' },
  ]);
};

const restrictNotifications = (restrictions, hasAsked) => async page => {
  await showMorning(page);
  await page.evaluate(text => localStorage.setItem('notificationRestrictions', text), restrictions);
  if (hasAsked) await dispatchAction(page, 'reminders/permissionAsked');
  await dispatchAction(page, 'reminders/reconciliationRequested');
};

const showAlert = async page => {
  await page.clock.setSystemTime(getKolkataInstant(getKolkataDate(MORNING), '20:00'));
  await page.getByRole('alert').getByRole('button', { name: 'Taken' }).waitFor();
};

const scrollTo = text => page => page.getByText(text).last().scrollIntoViewIfNeeded();

const submitWithoutTimes = async page => {
  await pressFirstButtons('Remove dose 1')(page);
  await pressFirstButtons('Save reminder')(page);
};

const buildScenarios = (shared, scenarios) =>
  scenarios.map(scenario => ({
    login: 'patient',
    systemTime: MORNING,
    setUp: showMorning,
    ...shared,
    ...scenario,
  }));

export const remindersScenarios = [
  ...buildScenarios({ route: 'Home' }, [{ state: 'dueToday', prepare: scrollTo('Update count') }]),
  ...buildScenarios({ route: 'Reminders' }, [
    { state: 'filled' },
    { state: 'offline' },
    { state: 'empty', login: 'newPatient', setUp: waitForReplica },
    { state: 'medicines', prepare: scrollTo('Hide medicine names') },
    { state: 'alert', prepare: showAlert },
    { state: 'dose', prepare: pressFirstButtons('Telvora 40') },
    { state: 'permission', setUp: restrictNotifications('notifications', false) },
    { state: 'exactAlarmPermission', setUp: restrictNotifications('exactAlarms', false) },
    ...['notifications', 'exactAlarms', 'battery'].map(restriction => ({
      state: `${restriction}Restricted`,
      setUp: restrictNotifications(restriction, true),
    })),
  ]),
  ...listReplicaScenarios('Reminders', 'reminders'),
  ...buildScenarios({ route: 'Reminder', params: TELVORA_PARAMS }, [
    { state: 'filled' },
    { state: 'offline' },
    { state: 'count', prepare: pressFirstButtons('Update count') },
    { state: 'delete', prepare: pressFirstButtons('Delete reminder') },
    { state: 'missing', params: { reminderId: 'deleted' } },
  ]),
  ...buildScenarios({ route: 'ReminderForm', setUp: waitForReplica }, [
    { state: 'empty' },
    { state: 'offline' },
    { state: 'loading', params: { productId: 'sample-glucorin-500' } },
    { state: 'invalid', prepare: submitWithoutTimes },
    { state: 'duplicate', params: { productId: 'sample-glucorin-500' } },
    { state: 'edit', params: TELVORA_PARAMS, prepare: scrollTo('Tablets in one dose') },
  ]),
  ...listReplicaScenarios('Adherence', 'reminders'),
  ...buildScenarios({ route: 'Adherence' }, [
    { state: 'filled' },
    { state: 'offline' },
    { state: 'empty', login: 'newPatient', setUp: waitForReplica },
  ]),
  ...buildScenarios(
    {
      route: 'PrescriptionReminders',
      params: { recordId: 'sample-record-doctor-prescription' },
      setUp: waitForReplica,
    },
    [{ state: 'filled' }, { state: 'loading' }, { state: 'error' }, { state: 'offline' }]
  ),
  ...buildScenarios({ route: 'Refill', params: TELVORA_PARAMS, setUp: waitForReplica }, [
    { state: 'loading' },
    { state: 'error' },
    { state: 'unavailable', setUp: linkDiscontinuedProduct },
  ]),
];
