import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { openRoute } from '../../dev/preview/openPreview.js';
import { VIDEO_ROUTES } from '../../src/routes/video.js';
import { createConsultation } from '../support/createConsultation.js';
import { setUpPreview } from '../support/setUpPreview.js';

const MIN_FRAME_COUNT = 10;

const { server, openApp } = setUpPreview({
  chromiumArguments: [
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns',
  ],
});

/** Runs in the page. It records each connection, and lets it use only the peer's loopback address. */
const restrictToLoopback = () => {
  const { webRtc } = window.kushal.services;
  const { createPeerConnection } = webRtc;
  webRtc.createPeerConnection = configuration => {
    const connection = createPeerConnection(configuration);
    const addIceCandidate = connection.addIceCandidate.bind(connection);
    connection.addIceCandidate = async init =>
      init.candidate.includes(' 127.0.0.1 ') && addIceCandidate(init);
    window.connection = connection;
    return connection;
  };
};

/** Runs in the page. */
const readCallStats = async () => {
  const report = await window.connection.getStats();
  const stats = [...report.values()];
  const pair = report.get(stats.find(({ type }) => type === 'transport').selectedCandidatePairId);
  const video = stats.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'video');
  const addresses = [pair.localCandidateId, pair.remoteCandidateId].map(
    id => report.get(id).address
  );
  return { framesDecoded: video.framesDecoded, addresses };
};

/** Waits until the peer's video, the one that is not muted, has played some frames. */
const waitForPeerVideo = page =>
  page.waitForFunction(
    frameCount =>
      [...document.querySelectorAll('video')].some(
        video => !video.muted && video.getVideoPlaybackQuality().totalVideoFrames >= frameCount
      ),
    MIN_FRAME_COUNT
  );

const startCall = async () => {
  const { patient, doctor, createVideoVisit } = await createConsultation(server);
  const appointment = await createVideoVisit(Date.now() - MINUTE_MS);
  const route = { name: VIDEO_ROUTES.VIDEO_VISIT, params: { appointmentId: appointment.id } };
  const pages = await Promise.all(
    [patient, doctor].map(async user => {
      const page = await openApp(user);
      await page.evaluate(restrictToLoopback);
      await openRoute(page, route);
      await waitForPeerVideo(page);
      return page;
    })
  );
  return { pages, route };
};

test('a patient and a doctor exchange video frames over loopback', async () => {
  const { pages } = await startCall();

  const stats = await Promise.all(pages.map(page => page.evaluate(readCallStats)));

  expect(Math.min(...stats.map(side => side.framesDecoded))).toBeGreaterThanOrEqual(
    MIN_FRAME_COUNT
  );
  // Chromium hides a peer-reflexive address. One loopback end is enough to keep packets on the host.
  expect(stats.flatMap(side => side.addresses)).toContain('127.0.0.1');
});

test('video resumes after the patient hangs up and rejoins', async () => {
  const { pages, route } = await startCall();
  const [patientPage, doctorPage] = pages;
  await patientPage.getByRole('button', { name: 'End call' }).click();
  await doctorPage.getByText('Waiting for Rina Das').waitFor();

  await openRoute(patientPage, route);

  await Promise.all(pages.map(waitForPeerVideo));
  expect((await doctorPage.evaluate(readCallStats)).framesDecoded).toBeGreaterThanOrEqual(
    MIN_FRAME_COUNT
  );
});
