import { randomUUID } from 'node:crypto';

import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { DAY_MS, MINUTE_MS } from '@kushal/domain/common/time.js';

import { VIDEO_ROUTES } from '../../../src/routes/video.js';
import { openRoute, signInUser } from '../../preview/openPreview.js';
import { createAccount } from '../../seed/createAccount.js';
import { createAppointment } from '../../seed/doctors/createAppointment.js';
import { joinCallAsDoctor } from '../../standIns/joinCallAsDoctor.js';

/** Runs in the page: a connection that shows the local camera as the peer and reports `iceState`. */
const installFakeConnection = iceState => {
  window.kushal.services.webRtc.createPeerConnection = () => {
    const connection = new EventTarget();
    const streams = [];
    return Object.assign(connection, {
      iceConnectionState: iceState,
      addTrack: (track, stream) => streams.push(stream),
      setRemoteDescription: () =>
        connection.dispatchEvent(Object.assign(new Event('track'), { streams })),
      createAnswer: () => ({ sdp: 'answer-sdp' }),
      setLocalDescription: () => connection.dispatchEvent(new Event('iceconnectionstatechange')),
      close: () => {},
    });
  };
};

/** Runs in the page. */
const installFakePermission = status => {
  window.kushal.services.permissions.request = async () => status;
};

/** Each scenario has its own patient, so that no seeded account gains an appointment. */
const openNewVisit = async (page, startsInMs, services) => {
  const { id } = await createAccount({ id: randomUUID(), name: 'Rina Das' }, services);
  const fields = { doctorId: 'sample-doctor-02', profileId: buildSelfProfileId(id), mode: 'video' };
  const appointment = await createAppointment(
    { ...fields, start: Date.now() + startsInMs },
    services
  );
  await signInUser(page, { id, role: 'patient' }, services);
  await openRoute(page, {
    name: VIDEO_ROUTES.VIDEO_VISIT,
    params: { appointmentId: appointment.id },
  });
  return appointment;
};

const buildScenario = (
  state,
  { startsInMs = -MINUTE_MS, iceState, permission, expectedText, buttonNames = [] }
) => ({
  page: VIDEO_ROUTES.VIDEO_VISIT,
  state,
  prepare: async (page, services) => {
    if (iceState) await page.evaluate(installFakeConnection, iceState);
    if (permission) await page.evaluate(installFakePermission, permission);
    const appointment = await openNewVisit(page, startsInMs, services);
    if (iceState) await joinCallAsDoctor(appointment, services);
    await (expectedText ? page.getByText(expectedText) : page.locator('video').nth(1)).waitFor();
    for (const name of buttonNames) await page.getByRole('button', { name }).last().click();
  },
});

const seededVisit = {
  route: VIDEO_ROUTES.VIDEO_VISIT,
  params: { appointmentId: 'sample-appointment-video' },
  login: 'patient',
};

export const videoScenarios = [
  ...['loading', 'error', 'early'].map(state => ({ ...seededVisit, state })),
  buildScenario('countdown', { startsInMs: 9 * MINUTE_MS, expectedText: 'Your visit starts in' }),
  buildScenario('waiting', { expectedText: 'Waiting for', buttonNames: ['Mute', 'Stop video'] }),
  buildScenario('offline', { expectedText: 'Waiting for' }),
  buildScenario('connecting', { iceState: 'checking', expectedText: 'Connecting' }),
  buildScenario('connected', { iceState: 'connected' }),
  buildScenario('records', { iceState: 'connected', buttonNames: ['Records'] }),
  buildScenario('failed', { iceState: 'failed', expectedText: 'could not connect' }),
  buildScenario('denied', { permission: 'denied', expectedText: 'needs both' }),
  buildScenario('blocked', { permission: 'blocked', expectedText: 'Open settings' }),
  buildScenario('closed', { startsInMs: -DAY_MS, expectedText: 'is closed' }),
];
