import { getLocalTime } from '@kushal/domain/reminders/localTime.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpReminders } from '../../../tests/support/setUpReminders.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';

const { server, renderWithReminders } = setUpReminders();

const route = { name: REMINDER_ROUTES.REMINDER_FORM };

const pickDate = async (label, date) => {
  await pressControl(label);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
};

test('stores 08:00 with ASCII digits when the language is Bengali', async () => {
  const { user } = await renderWithReminders({ route, language: 'bn' });

  await enterText('ওষুধ', 'Metformin');
  await pressControl('1টি ট্যাবলেট');
  await pickDate('ডোজ 1', new Date(2027, 0, 11, 8, 0));
  await enterText('এখন কটা ট্যাবলেট আছে', '৩০');
  await pressControl('রিমাইন্ডার সেভ করুন');

  await waitFor(async () => {
    expect(await server.listOwnDocuments('reminders', user.id)).toMatchObject([
      { times: ['08:00'], supply: { tabletCount: 30 } },
    ]);
  });
});

test.each([
  ['Add at least one time.', () => pressControl('Remove dose 1')],
  [
    'Choose at least one day.',
    async () => {
      for (const day of ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']) await pressControl(day);
    },
  ],
  [
    'Two doses have the same time.',
    async () => {
      await pressControl('Add a time');
      await pickDate('Dose 2', new Date(2027, 0, 11, 8, 0));
    },
  ],
  [
    'The last day cannot be before the first day.',
    () => pickDate('Last day', new Date(2020, 0, 1)),
  ],
  ['Enter a number from 0 to 999.', () => enterText('Tablets you have now', 'ten')],
])('shows "%s" inline', async (message, enterInvalidValue) => {
  await renderWithReminders({ route });
  await screen.findByLabelText('Medicine');

  await enterInvalidValue();
  await pressControl('Save reminder');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('warns when the product already has a reminder', async () => {
  const productId = 'sample-telvora-40';

  await renderWithReminders({
    reminders: [{ productId }],
    route: { ...route, params: { productId } },
  });

  expect(await screen.findByText('This medicine already has a reminder')).toBeOnTheScreen();
});

test('an edited time replaces the trigger and reaches the server', async () => {
  const { reminderIds, phone, openRoute } = await renderWithReminders({
    reminders: [{ times: ['16:00'] }],
  });
  await openRoute(route.name, { reminderId: reminderIds[0] });

  await screen.findByLabelText('Medicine');
  await pickDate('Dose 1', new Date(2027, 0, 11, 17, 50));
  await pressControl('Save reminder');

  await waitFor(async () => {
    expect((await server.getDocument(`reminders/${reminderIds[0]}`)).times).toEqual(['17:50']);
  });
  expect(phone.listAlarmTimes().map(getLocalTime)).toEqual(['17:50']);
});

test('selects a family member who is added from the form', async () => {
  await renderWithReminders({ route });

  await pressControl('Add family');
  await enterText('Name', 'Baba');
  await pressControl('Parent');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Baba', selected: true })).toBeOnTheScreen();
});
