import { createFakeWebRtc } from '../../../tests/support/createFakeWebRtc.js';
import {
  CONNECTION_TIMEOUT_MS,
  createCallSession,
  RECOVERY_TIMEOUT_MS,
} from './createCallSession.js';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Two participants' signal documents, each delivered to the other side asynchronously. */
const createRoom = () => {
  const signals = { doctor: null, patient: null };
  const listeners = {};
  const writeSignal = (side, signal) => {
    signals[side] = signal;
    Promise.resolve().then(() => listeners[side]?.(signal));
  };

  const joinRoom = async side => {
    const peerSide = side === 'doctor' ? 'patient' : 'doctor';
    const webRtc = createFakeWebRtc();
    const participant = { webRtc, getConnection: () => webRtc.connections.at(-1) };
    participant.session = createCallSession({
      webRtc,
      iceServers: [],
      localStream: await webRtc.getUserMedia(),
      isOfferer: side === 'doctor',
      mediaState: { isCameraOn: true, isMicrophoneOn: true },
      onChange: state => Object.assign(participant, { state }),
      channel: {
        open: ({ onPeerSignal }) => {
          listeners[peerSide] = onPeerSignal;
          writeSignal(peerSide, signals[peerSide]);
        },
        publish: signal => writeSignal(side, signal),
        close: () => {
          delete listeners[peerSide];
          writeSignal(side, null);
        },
      },
    });
    await advanceTime();
    return participant;
  };

  return { joinRoom, writeSignal };
};

const joinBoth = async () => {
  const room = createRoom();
  return { room, patient: await room.joinRoom('patient'), doctor: await room.joinRoom('doctor') };
};

const completeConnection = participant => {
  participant.getConnection().emitTrack();
  participant.getConnection().emitIceState('connected');
};

const connectBoth = async () => {
  const call = await joinBoth();
  [call.patient, call.doctor].forEach(completeConnection);
  return call;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits without a timeout while the peer is absent', async () => {
  const patient = await createRoom().joinRoom('patient');

  await advanceTime(10 * CONNECTION_TIMEOUT_MS);

  expect(patient.state.status).toBe('waiting');
});

test('treats the signal of a killed app as an absent peer', async () => {
  const room = createRoom();
  room.writeSignal('patient', {
    sessionId: 'old',
    peerSessionId: 'older',
    sdp: 'x',
    candidates: [],
  });
  const doctor = await room.joinRoom('doctor');

  await advanceTime(CONNECTION_TIMEOUT_MS);

  expect(doctor.state.status).toBe('waiting');
  expect(doctor.getConnection().remoteDescription).toBeNull();
});

test.each([
  ['patient', 'doctor'],
  ['doctor', 'patient'],
])('exchanges an offer and an answer when the %s joins first', async (firstSide, secondSide) => {
  const room = createRoom();
  const call = {
    [firstSide]: await room.joinRoom(firstSide),
    [secondSide]: await room.joinRoom(secondSide),
  };

  expect(call.patient.getConnection().remoteDescription.type).toBe('offer');
  expect(call.doctor.getConnection().remoteDescription.type).toBe('answer');
});

test("adds each of the peer's candidates once", async () => {
  const { patient, doctor } = await joinBoth();

  doctor.getConnection().emitCandidate({ candidate: 'first' });
  doctor.getConnection().emitCandidate({ candidate: 'second' });
  await advanceTime();

  expect(patient.getConnection().addIceCandidate.mock.calls).toEqual([
    [{ candidate: 'first' }],
    [{ candidate: 'second' }],
  ]);
});

test('fails when the ICE state stays checking', async () => {
  const { patient } = await joinBoth();

  patient.getConnection().emitIceState('checking');
  await advanceTime(CONNECTION_TIMEOUT_MS);

  expect(patient.state.status).toBe('failed');
  expect(patient.getConnection().close).toHaveBeenCalled();
});

test('fails when the ICE state becomes failed', async () => {
  const { patient } = await joinBoth();

  patient.getConnection().emitIceState('failed');

  expect(patient.state.status).toBe('failed');
});

test('does not time out once connected', async () => {
  const { patient } = await connectBoth();

  await advanceTime(CONNECTION_TIMEOUT_MS);

  expect(patient.state.status).toBe('connected');
});

test("one side's retry reconnects both", async () => {
  const { patient, doctor } = await joinBoth();
  await advanceTime(CONNECTION_TIMEOUT_MS);

  patient.session.retry();
  await advanceTime();

  expect([patient.state.status, doctor.state.status]).toEqual(['connecting', 'connecting']);
  expect(doctor.getConnection().remoteDescription.type).toBe('answer');
});

test('keeps the connection through a short drop', async () => {
  const { patient } = await connectBoth();

  patient.getConnection().emitIceState('disconnected');
  patient.getConnection().emitIceState('connected');
  await advanceTime(RECOVERY_TIMEOUT_MS);

  expect(patient.webRtc.connections).toHaveLength(1);
});

test('negotiates again when both sides see a long drop', async () => {
  const { patient, doctor } = await connectBoth();

  [patient, doctor].forEach(side => side.getConnection().emitIceState('disconnected'));
  await advanceTime(RECOVERY_TIMEOUT_MS);

  expect(doctor.webRtc.connections.length).toBeGreaterThan(1);
  expect(doctor.getConnection().remoteDescription.type).toBe('answer');
});

test('fails when the rejoin after a drop does not connect', async () => {
  const { patient } = await connectBoth();

  patient.getConnection().emitIceState('failed');
  await advanceTime(CONNECTION_TIMEOUT_MS);

  expect(patient.state.status).toBe('failed');
});

test('returns to waiting when the peer hangs up', async () => {
  const { patient, doctor } = await connectBoth();

  doctor.session.close();
  await advanceTime();

  expect(patient.state).toMatchObject({ status: 'waiting', remoteStream: null });
});

test('tells the peer that the camera is off', async () => {
  const { patient, doctor } = await connectBoth();

  patient.session.setMediaState({ isCameraOn: false });
  await advanceTime();

  expect(doctor.state.isPeerCameraOn).toBe(false);
});
