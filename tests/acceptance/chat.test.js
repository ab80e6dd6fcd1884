import { randomUUID } from 'node:crypto';

import { buildMessage, buildThreadId } from '@kushal/domain/chat/threads.js';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { LOGINS } from '../../dev/logins.js';
import { refreshThread } from '../../functions/src/chat/refreshThread.js';
import { queryMessages } from '../../functions/src/chat/threads.js';
import { listDocuments } from '../../functions/src/common/documents.js';
import { APPOINTMENT_ROUTES } from '../../src/routes/appointments.js';
import { CHAT_ROUTES } from '../../src/routes/chat.js';
import { DOCTOR_ROUTES } from '../../src/routes/doctors.js';
import { createConsultation } from '../support/createConsultation.js';
import { createTestRecord } from '../support/createTestRecord.js';
import { enterText, pressControl } from '../support/interactions.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();

let patient;
let doctor;
let participants;
let createVideoVisit;

beforeEach(async () => {
  ({ patient, doctor, participants, createVideoVisit } = await createConsultation(server));
});

const getChatRoute = () => ({ name: CHAT_ROUTES.CHAT, params: participants });

const openChat = async (user = patient) => {
  const app = await renderApp({ user, route: getChatRoute() });
  await screen.findByLabelText('Write a message');
  return app;
};

const setOnline = ({ services }, isOnline) =>
  act(() => services.networkMonitor.setOnline(isOnline));

const typeMessage = text => fireEvent.changeText(screen.getByLabelText('Write a message'), text);

const sendMessage = text => {
  typeMessage(text);
  return act(async () => fireEvent.press(screen.getByLabelText('Send')));
};

const listMessages = () =>
  listDocuments(queryMessages(participants, server.services).orderBy('sentAt'));

const storeMessages = async (sender, bodies) => {
  const entries = bodies.map((body, index) => [
    `messages/${randomUUID()}`,
    {
      ...buildMessage({ ...participants, senderId: sender.id, body }),
      sentAt: new Date(Date.now() - bodies.length + index),
    },
  ]);
  await server.writeDocuments(Object.fromEntries(entries));
  await refreshThread(participants, server.services);
};

test('acceptance check 1: a guest who taps Chat on a doctor sees sign-in', async () => {
  await renderApp({
    route: { name: DOCTOR_ROUTES.DOCTOR_PROFILE, params: { doctorId: doctor.id } },
  });

  await pressControl('Chat');

  expect(await screen.findByRole('heading', { name: /Sign in/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
});

test('a message goes from sent to read', async () => {
  await openChat();
  await sendMessage('Namaskar');
  await screen.findByText('Sent');

  await server.call(doctor, 'markThreadRead', participants);

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('messages written offline arrive once and in order after a restart', async () => {
  const app = await openChat();
  setOnline(app, false);
  await sendMessage('First');
  await sendMessage('Second');
  const restartedApp = await app.restart({ route: getChatRoute() });
  expect(await screen.findAllByText('Waiting')).toHaveLength(2);

  setOnline(restartedApp, true);

  await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(2));
  expect((await listMessages()).map(({ body }) => body)).toEqual(['First', 'Second']);
});

test('a queued message that the doctor has since blocked says why it was not sent', async () => {
  await storeMessages(patient, ['Namaskar']);
  const app = await openChat();
  setOnline(app, false);
  await sendMessage('Are you there?');
  await server.call(doctor, 'setThreadBlocked', { ...participants, isBlocked: true });

  setOnline(app, true);

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(await screen.findAllByText('The other person has blocked this chat.')).toHaveLength(2);
});

test('a message of 2,001 characters is refused and keeps its draft', async () => {
  const text = 'a'.repeat(2001);
  await openChat();

  await sendMessage(text);

  expect(screen.getByText('Too long to send. Remove 1 character.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const app = await openChat();
  typeMessage('My ankles are');

  await app.restart({ route: getChatRoute() });

  expect(await screen.findByDisplayValue('My ankles are')).toBeOnTheScreen();
});

test("opening a thread from the doctor's inbox clears its unread count", async () => {
  await storeMessages(patient, ['First', 'Second']);
  await renderApp({ user: doctor, route: { name: CHAT_ROUTES.DOCTOR_CHATS } });

  fireEvent.press(await screen.findByLabelText('2 unread messages'));

  await waitFor(async () => {
    const thread = await server.getDocument(`chatThreads/${buildThreadId(participants)}`);
    expect(thread.unreadCounts.doctor).toBe(0);
  });
});

test('history loads 30 messages at a time', async () => {
  await storeMessages(
    doctor,
    Array.from({ length: 35 }, (_, index) => `Message ${index}`)
  );
  await openChat();
  const list = await screen.findByTestId('message-list');
  expect(list.props.data).toHaveLength(30);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(35));
});

test('an attached record is shared until the patient revokes it', async () => {
  const record = await createTestRecord(
    { userId: patient.id, title: 'Lipid profile' },
    server.services
  );
  await openChat();
  fireEvent.press(await screen.findByLabelText('Attach a record'));
  fireEvent.press(await screen.findByText('Lipid profile'));
  await sendMessage('');
  await screen.findByText('Sent');
  expect(await server.getDocument(`recordShares/${record.id}_${doctor.id}`)).not.toBeNull();

  await server.call(patient, 'revokeShare', { recordId: record.id, doctorId: doctor.id });

  expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
  expect(screen.queryByText('Lipid profile')).not.toBeOnTheScreen();
});

test('blocking a chat replaces the message field with Unblock', async () => {
  await storeMessages(doctor, ['Namaskar']);
  await openChat();

  fireEvent.press(await screen.findByLabelText('Report or block'));
  fireEvent.press(screen.getByText('Block this chat'));
  fireEvent.press(screen.getByText('Block'));

  expect(await screen.findByText('Unblock')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
});

test('reporting a chat sends the reason and the messages', async () => {
  await storeMessages(patient, ['Send me a sick note']);
  await openChat(doctor);

  fireEvent.press(await screen.findByLabelText('Report or block'));
  fireEvent.press(screen.getByText('Report this chat'));
  fireEvent.changeText(screen.getByLabelText('What went wrong?'), 'False certificate');
  fireEvent.press(screen.getByText('Send report'));

  await screen.findByText('Thank you. Our team will look into it.');
  expect(await server.listDocuments('abuseReports')).toContainEqual(
    expect.objectContaining({
      reporterId: doctor.id,
      reason: 'False certificate',
      excerpt: 'Send me a sick note',
    })
  );
});

test("an operator's block closes the reported chat", async () => {
  await storeMessages(patient, ['Send me a sick note']);
  await server.call(doctor, 'reportChat', { ...participants, reason: 'False certificate' });
  const report = (await server.listDocuments('abuseReports')).find(
    ({ reporterId }) => reporterId === doctor.id
  );
  // The queue is shared and oldest first, so this puts the report at its top.
  await server.updateDocument(`abuseReports/${report.id}`, { createdAt: -Date.now() });
  await renderApp({ user: LOGINS.operator, route: { name: CHAT_ROUTES.ABUSE_REPORTS } });

  fireEvent.press((await screen.findAllByText('Block chat'))[0]);
  fireEvent.press(screen.getByText('Yes, block'));

  await waitForElementToBeRemoved(() => screen.queryByText('Yes, block'));
  const thread = await server.getDocument(`chatThreads/${buildThreadId(participants)}`);
  expect(thread.blockedBy.doctor).toBe(true);
});

test('a doctor can write first from an appointment', async () => {
  const appointment = await createVideoVisit(Date.now());
  const params = { appointmentId: appointment.id };
  await renderApp({ user: doctor, route: { name: APPOINTMENT_ROUTES.DOCTOR_APPOINTMENT, params } });
  await pressControl('Chat');

  await enterText('Write a message', 'Please keep your reports ready');
  await pressControl('Send');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});
