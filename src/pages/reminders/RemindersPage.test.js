import { HOUR_MS } from '@kushal/domain/common/time.js';
import { getLocalTime } from '@kushal/domain/reminders/localTime.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { createAppointment } from '../../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../../dev/seed/doctors/createDoctor.js';
import { createFakeDeviceServices } from '../../../tests/support/createFakeDeviceServices.js';
import { createTestRecord } from '../../../tests/support/createTestRecord.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { getTimeFromNow, setUpReminders } from '../../../tests/support/setUpReminders.js';
import { deleteProfile } from '../../actions/account.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { selectCartQuantity } from '../../selectors/cart.js';
import { createAppStore } from '../../store.js';

const { server, renderWithReminders } = setUpReminders();

const route = { name: REMINDER_ROUTES.REMINDERS };

const waitForDocuments = (collectionName, user, expectedDocuments) =>
  waitFor(async () => {
    expect(await server.listOwnDocuments(collectionName, user.id)).toMatchObject(expectedDocuments);
  });

const createRestrictedDevice = settings => {
  const device = createFakeDeviceServices();
  Object.assign(device.notificationScheduler.device.settings, settings);
  return device;
};

test('a second phone restores the reminders and schedules them', async () => {
  const { phone, waitForAlarms } = await renderWithReminders({
    route,
    reminders: [{ times: ['08:00', '20:00'] }],
  });

  await waitForAlarms(2);

  expect(new Set(phone.listAlarmTimes().map(getLocalTime))).toEqual(new Set(['08:00', '20:00']));
});

test('a dose marked offline reaches the server after reconnecting', async () => {
  const time = getTimeFromNow(-5);
  const { user, setOnline } = await renderWithReminders({ route, reminders: [{ times: [time] }] });
  await setOnline(false);

  await pressControl('Mark taken');
  await screen.findByLabelText('Taken');
  await setOnline(true);

  await waitForDocuments('doseLogs', user, [{ time, status: 'taken' }]);
});

test("a notification's button reaches the server while no screen is mounted", async () => {
  const time = getTimeFromNow(-5);
  const { user, phone, services, store, waitForAlarms } = await renderWithReminders({
    reminders: [{ times: [time] }],
  });
  await waitForAlarms(1);
  await store.dispatch((dispatch, getState, { flushStorage }) => flushStorage());
  const [{ notification }] = await phone.notifee.getTriggerNotifications();

  createAppStore(services);
  await phone.press(notification, 'taken');

  expect(await server.listOwnDocuments('doseLogs', user.id)).toMatchObject([
    { time, status: 'taken' },
  ]);
});

test('undo removes an answer', async () => {
  const { user } = await renderWithReminders({
    route,
    reminders: [{ times: [getTimeFromNow(-5)] }],
  });
  await pressControl('Skip dose');
  await waitForDocuments('doseLogs', user, [{ status: 'skipped' }]);

  fireEvent.press(screen.getByLabelText('Skipped'));
  fireEvent.press((await screen.findAllByRole('button', { name: 'Undo' }))[0]);

  await waitForDocuments('doseLogs', user, []);
});

describe('no trigger remains after', () => {
  test('pausing the reminder', async () => {
    const { reminderIds, openRoute, waitForAlarms } = await renderWithReminders({
      reminders: [{}],
    });
    await waitForAlarms(1);
    await openRoute(REMINDER_ROUTES.REMINDER, { reminderId: reminderIds[0] });

    fireEvent.press(await screen.findByRole('switch', { name: 'Remind me' }));

    await waitForAlarms(0);
  });

  test('deleting the reminder', async () => {
    const { reminderIds, openRoute, waitForAlarms } = await renderWithReminders({
      reminders: [{}],
    });
    await waitForAlarms(1);
    await openRoute(REMINDER_ROUTES.REMINDER, { reminderId: reminderIds[0] });

    await pressControl('Delete reminder');
    await pressControl('Delete');

    await waitForAlarms(0);
  });

  test('deleting its profile', async () => {
    const user = await server.createUser();
    const profileId = `${user.id}_baba`;
    await server.writeDocuments({
      [`profiles/${profileId}`]: { userId: user.id, name: 'Baba', relation: 'parent' },
    });
    const { store, waitForAlarms } = await renderWithReminders({
      user,
      reminders: [{ profileId }],
    });
    await waitForAlarms(1);

    await act(() => store.dispatch(deleteProfile(profileId)));

    await waitForAlarms(0);
    await waitForDocuments('reminders', user, []);
  });

  test('signing out', async () => {
    const { services, waitForAlarms } = await renderWithReminders({ reminders: [{}] });
    await waitForAlarms(1);

    await act(() => signOut(services.auth));

    await waitForAlarms(0);
  });
});

test('explains the notification permission before the system asks for it', async () => {
  const device = createRestrictedDevice({ isAuthorized: false });
  const { phone } = await renderWithReminders({ route, device, reminders: [{}] });
  await screen.findByText('Let Kushal remind you');
  expect(phone.notifee.requestPermission).not.toHaveBeenCalled();

  await pressControl('Continue');

  await waitFor(() => expect(screen.queryByText('Let Kushal remind you')).not.toBeOnTheScreen());
  expect(phone.notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('denied exact alarms stay visible, with a button to their settings', async () => {
  const device = createRestrictedDevice({ canUseExactAlarms: false });
  const { phone } = await renderWithReminders({ route, device, reminders: [{}] });
  await pressControl('Not now');
  expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();

  await pressControl('Open settings');

  await waitFor(() => expect(phone.notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1));
});

test('the refill notice fills the cart with a month of tablets in one tap', async () => {
  const supply = { tabletCount: 3, tabletsPerDose: 1, countedAt: Date.now() };
  const { store } = await renderWithReminders({
    route,
    reminders: [{ productId: 'sample-telvora-40', supply }],
  });

  await pressControl('Order now');

  await waitFor(() => expect(selectCartQuantity(store.getState(), 'sample-telvora-40')).toBe(3));
  expect(await screen.findByText('Bill')).toBeOnTheScreen();
});

test('a refill of a discontinued product says that it is unavailable', async () => {
  const { reminderIds, openRoute } = await renderWithReminders({
    reminders: [{ productId: 'sample-gastrinor-40-capsule', label: 'Gastrinor' }],
  });

  await openRoute(REMINDER_ROUTES.REFILL, { reminderId: reminderIds[0] });

  expect(await screen.findByText('Gastrinor is not available now')).toBeOnTheScreen();
});

test("one confirmation sets a prescription's medicines, except one that has a reminder", async () => {
  const user = await server.createUser();
  const item = {
    productId: null,
    doseAmount: 0.5,
    doseUnit: 'tablet',
    times: ['21:00'],
    foodTiming: 'after',
    dayCount: 5,
  };
  const record = await createTestRecord({ userId: user.id }, server.services);
  await server.writeDocuments({
    [`records/${record.id}`]: {
      ...record,
      prescription: {
        doctor: { name: 'Ananya Sen' },
        patient: { name: 'Rina Das' },
        items: ['Existing', 'First', 'Second'].map(name => ({ ...item, name })),
      },
    },
  });
  const { openRoute } = await renderWithReminders({ user, reminders: [{ label: 'Existing' }] });
  await openRoute(REMINDER_ROUTES.PRESCRIPTION_REMINDERS, { recordId: record.id });

  await pressControl('Set 2 reminders');

  await waitFor(async () => {
    const reminders = await server.listOwnDocuments('reminders', user.id);
    expect(reminders.map(({ label, dose }) => `${label}: ${dose}`).sort()).toEqual([
      'Existing: 1 tablet',
      'First: ½ tablet',
      'Second: ½ tablet',
    ]);
  });
});

test('a confirmed appointment has a trigger an hour before it until it is cancelled', async () => {
  const doctor = await server.createUser();
  await createDoctor({ id: doctor.id }, server.services);
  const { user, phone, waitForAlarms } = await renderWithReminders();
  const id = `${user.id}_visit`;
  const start = Date.now() + 5 * HOUR_MS;

  await createAppointment(
    { id, doctorId: doctor.id, profileId: `${user.id}_self`, start },
    server.services
  );
  await waitFor(() => expect(phone.listAlarmTimes()).toEqual([start - HOUR_MS]));

  await server.updateDocument(`appointments/${id}`, { status: 'cancelled' });
  await waitForAlarms(0);
});
