import { listCurrentDoses } from '@kushal/domain/reminders/history.js';

import { buildTestReminder, parseLocalTime } from '../../tests/support/buildTestReminder.js';
import { createFakeDeviceServices } from '../../tests/support/createFakeDeviceServices.js';
import { namePrivacyChanged } from '../reducers/reminders.js';
import { documentsReceived } from '../reducers/replica.js';
import { sessionEnded } from '../reducers/session.js';
import { languageChanged } from '../reducers/settings.js';
import { selectNotificationSources } from '../selectors/reminders.js';
import { createAppStore } from '../store.js';

let services;
let phone;

const advanceTo = async localTime => {
  jest.setSystemTime(parseLocalTime(localTime));
  await phone.advanceTo(parseLocalTime(localTime));
};

const waitForReconciliation = () => jest.advanceTimersByTimeAsync(100);

/** Starts a store with no component mounted, gives it `reminders` and persists it. */
const startStore = async reminders => {
  const { store, rehydration } = createAppStore(services);
  await rehydration;
  const receiveDocuments = (collectionName, documents) =>
    store.dispatch(documentsReceived({ collectionName, documents, receivedAt: Date.now() }));
  receiveDocuments('profiles', [{ id: 'self', name: 'Rina', relation: 'self' }]);
  receiveDocuments('reminders', reminders.map(buildTestReminder));
  await waitForReconciliation();
  return store;
};

const readStoredLogs = async () => {
  const { entries } = JSON.parse(await services.storage.getItem('persist:outbox'));
  return JSON.parse(entries).map(({ fields }) => fields);
};

/** Presses the displayed notification's button while no process runs, so the system starts one. */
const pressInNewProcess = actionId => {
  createAppStore(services);
  return phone.press(phone.listDisplayed()[0], actionId);
};

beforeEach(() => {
  jest.useFakeTimers({ now: parseLocalTime('2027-01-11 10:00') });
  services = createFakeDeviceServices();
  phone = services.notificationScheduler.device;
  phone.appState.currentState = 'background';
});

afterEach(() => jest.useRealTimers());

test.each(['taken', 'skipped'])('stores a dose as %s when the app is not running', async status => {
  await startStore([{ times: ['12:00'] }]);
  await advanceTo('2027-01-11 12:00');

  await pressInNewProcess(status);

  expect(await readStoredLogs()).toMatchObject([{ date: '2027-01-11', time: '12:00', status }]);
});

test('a 23:30 dose marked taken at 00:10 counts for the earlier day', async () => {
  await startStore([{ times: ['23:30'] }]);
  await advanceTo('2027-01-12 00:10');

  await pressInNewProcess('taken');

  expect(await readStoredLogs()).toMatchObject([{ date: '2027-01-11', time: '23:30' }]);
});

test('a snoozed dose notifies again after 15 minutes', async () => {
  await startStore([{ times: ['12:00'] }]);
  await advanceTo('2027-01-11 12:00');

  await pressInNewProcess('snoozed');

  expect(phone.listAlarmTimes()[0]).toBe(parseLocalTime('2027-01-11 12:15'));
});

test('a notification for two medicines opens their list and marks neither', async () => {
  const store = await startStore([
    { id: 'a', times: ['12:00'] },
    { id: 'b', times: ['12:00'] },
  ]);
  await advanceTo('2027-01-11 12:00');
  const [notification] = phone.listDisplayed();

  await phone.press(notification);

  expect(notification.android.actions).toMatchObject([{ pressAction: { id: 'snoozed' } }]);
  expect(store.getState().runtime.requestedRoute).toEqual({
    name: 'Reminders',
    params: { profileId: 'self' },
  });
  expect(store.getState().outbox.entries).toEqual([]);
});

test('doses whose alarms were cleared are listed as not yet answered', async () => {
  const store = await startStore([{ times: ['12:00', '13:00', '14:01'] }]);
  phone.forceStop();
  await advanceTo('2027-01-11 13:30');

  const doses = listCurrentDoses({
    ...selectNotificationSources(store.getState()),
    now: Date.now(),
  });

  expect(doses.map(({ status }) => status)).toEqual(['unanswered', 'due', 'soon']);
});

test('a change of language rewrites the pending notifications', async () => {
  const store = await startStore([{ times: ['12:00'] }]);

  store.dispatch(languageChanged('bn'));
  await waitForReconciliation();
  await advanceTo('2027-01-11 12:00');

  expect(phone.deliveries).toMatchObject([{ title: 'ওষুধ খাওয়ার সময় · দুপুর 12:00' }]);
});

test('by default a notification gives the dose and not the name of the medicine', async () => {
  await startStore([{ times: ['12:00'], dose: '2 tablets', foodTiming: 'after' }]);

  await advanceTo('2027-01-11 12:00');

  expect(phone.deliveries).toMatchObject([
    { title: 'Time for your medicine · 12:00 pm', body: '2 tablets · After food' },
  ]);
});

test('by default a notification for two medicines names neither', async () => {
  await startStore([
    { id: 'a', times: ['12:00'] },
    { id: 'b', times: ['12:00'] },
  ]);

  await advanceTo('2027-01-11 12:00');

  expect(phone.deliveries).toMatchObject([{ body: 'Tap to see what is due.' }]);
});

test('a notification names the medicine after the user stops hiding names', async () => {
  const store = await startStore([{ times: ['12:00'], label: 'Metformin' }]);

  store.dispatch(namePrivacyChanged(false));
  await waitForReconciliation();
  await advanceTo('2027-01-11 12:00');

  expect(phone.deliveries).toMatchObject([{ body: expect.stringContaining('Metformin') }]);
});

test('a trigger that the system refuses is recorded for the pages to show', async () => {
  jest.spyOn(phone.notifee, 'createTriggerNotification').mockRejectedValue(new Error('Refused'));

  const store = await startStore([{}]);

  expect(store.getState().reminders.hasSchedulingFailed).toBe(true);
});

test('sign-out dismisses a displayed inbox alert', async () => {
  const store = await startStore([]);
  await services.notificationScheduler.displayNow({ title: 'Kushal', body: 'Dr Sen wrote to you' });
  expect(phone.listDisplayed()).toHaveLength(1);

  store.dispatch(sessionEnded());
  await waitForReconciliation();

  expect(phone.listDisplayed()).toEqual([]);
});
