import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { REMINDER_ROUTES } from '../../src/routes/reminders.js';
import { setUpReminders } from '../support/setUpReminders.js';
import { enterText } from '../support/interactions.js';

const { server, renderWithReminders } = setUpReminders();

test('acceptance check 10: a reminder set 2 minutes ahead notifies on an offline device', async () => {
  const { user, phone, openRoute, setOnline, waitForAlarms, stop } = await renderWithReminders();
  await setOnline(false);
  await openRoute(REMINDER_ROUTES.REMINDER_FORM);
  const dueAt = new Date(Date.now() + 2 * MINUTE_MS);
  dueAt.setSeconds(0, 0);

  await enterText('Medicine', 'Metformin 500 mg');
  fireEvent.press(screen.getByRole('button', { name: '1 tablet' }));
  fireEvent.press(screen.getByRole('button', { name: 'Dose 1' }));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', dueAt);
  fireEvent.press(screen.getByRole('button', { name: 'Save reminder' }));
  await screen.findByText('All medicines');
  await waitForAlarms(1);
  await stop();
  phone.removeHandlers();
  await phone.advanceTo(dueAt.getTime());

  expect(phone.deliveries).toMatchObject([{ body: '1 tablet', deliveredAt: dueAt.getTime() }]);
  expect(await server.listOwnDocuments('reminders', user.id)).toEqual([]);
});
