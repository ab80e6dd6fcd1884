import { HOUR_MS, MINUTE_MS } from '@kushal/domain/common/time.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { joinCallAsDoctor } from '../../dev/standIns/joinCallAsDoctor.js';
import { VIDEO_ROUTES } from '../../src/routes/video.js';
import { createConsultation } from '../support/createConsultation.js';
import { createFakeDeviceServices } from '../support/createFakeDeviceServices.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();

const openVisit = async ({ startsInMs = -MINUTE_MS, device = createFakeDeviceServices() } = {}) => {
  const { patient, createVideoVisit } = await createConsultation(server);
  const appointment = await createVideoVisit(Date.now() + startsInMs);
  const route = { name: VIDEO_ROUTES.VIDEO_VISIT, params: { appointmentId: appointment.id } };
  await renderApp({ user: patient, device, route });
  const getSignal = () => server.getDocument(`callSignals/${appointment.id}_${patient.id}`);
  return { appointment, getSignal, webRtc: device.webRtc };
};

const openFailedCall = async () => {
  const visit = await openVisit();
  await joinCallAsDoctor(visit.appointment, server.services);
  await screen.findByText('Connecting…');
  await waitFor(() => expect(visit.webRtc.connections).toHaveLength(1));
  act(() => visit.webRtc.connections[0].emitIceState('failed'));
  return visit;
};

test('does not open the camera an hour before the slot', async () => {
  const { webRtc } = await openVisit({ startsInMs: HOUR_MS });

  expect(await screen.findByText('It is not time yet')).toBeOnTheScreen();
  expect(webRtc.getUserMedia).not.toHaveBeenCalled();
});

test('counts down in the waiting room without signalling', async () => {
  const { getSignal } = await openVisit({ startsInMs: 10 * MINUTE_MS });

  expect(await screen.findByText('Your visit starts in')).toBeOnTheScreen();
  expect(await getSignal()).toBeNull();
});

test('offers the settings when the camera is blocked', async () => {
  const device = createFakeDeviceServices();
  device.permissions.request.mockResolvedValue('blocked');
  await openVisit({ device });

  fireEvent.press(await screen.findByText('Open settings'));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('Mute disables the audio track', async () => {
  const { webRtc } = await openVisit();

  fireEvent.press(await screen.findByText('Mute'));

  expect(webRtc.streams[0].getAudioTracks()[0].enabled).toBe(false);
});

test('a failed connection can be tried again', async () => {
  const { webRtc } = await openFailedCall();

  fireEvent.press(screen.getByText('Try again'));

  await waitFor(() => expect(webRtc.connections).toHaveLength(2));
});

test('a failed connection offers chat, which releases the camera', async () => {
  const { webRtc } = await openFailedCall();

  fireEvent.press(screen.getByText('Chat instead'));

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  await waitFor(() => expect(webRtc.releaseStream).toHaveBeenCalledWith(webRtc.streams[0]));
});

test('hanging up releases the camera and deletes the signal', async () => {
  const { webRtc, getSignal } = await openVisit();
  await waitFor(async () => expect(await getSignal()).not.toBeNull());

  fireEvent.press(screen.getByText('End call'));

  await waitFor(async () => expect(await getSignal()).toBeNull());
  expect(webRtc.releaseStream).toHaveBeenCalledWith(webRtc.streams[0]);
});

test('the call closes when the doctor completes the appointment', async () => {
  const { appointment } = await openVisit();
  await screen.findByText('End call');

  await server.updateDocument(`appointments/${appointment.id}`, { status: 'completed' });

  expect(await screen.findByText('This visit is closed')).toBeOnTheScreen();
});
