/** The rules accept this many candidates in a signal. */
const MAX_CANDIDATE_COUNT = 100;

/**
 * Negotiates one RTCPeerConnection. `onSignal` receives the `sdp` and `candidates` to publish, and
 * `receiveSignal` takes the peer's, whole, each time that they change. No callback runs after `close`.
 */
export const createPeerLink = ({
  webRtc,
  iceServers,
  localStream,
  isOfferer,
  onSignal,
  onIceState,
  onRemoteStream,
}) => {
  const localCandidates = [];
  let connection = null;
  let remoteCandidateCount = 0;
  let hasRemoteDescription = false;
  let isClosed = false;
  let pendingSteps = Promise.resolve();

  const callIfOpen =
    callback =>
    (...parameters) =>
      isClosed ? undefined : callback(...parameters);

  /** WebRTC rejects a candidate that precedes its description, so steps run one at a time. */
  const enqueueStep = step => {
    pendingSteps = pendingSteps
      .then(callIfOpen(step))
      .catch(callIfOpen(() => onIceState('failed')));
  };

  const publishDescription = async description => {
    await connection.setLocalDescription(description);
    if (!isClosed) onSignal({ sdp: description.sdp });
  };

  const publishCandidate = ({ candidate }) => {
    if (!candidate || localCandidates.length >= MAX_CANDIDATE_COUNT) return;
    localCandidates.push(JSON.stringify(candidate));
    onSignal({ candidates: [...localCandidates] });
  };

  const openConnection = async () => {
    connection = await webRtc.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    connection.addEventListener('icecandidate', callIfOpen(publishCandidate));
    connection.addEventListener(
      'track',
      callIfOpen(({ streams }) => onRemoteStream(streams[0]))
    );
    connection.addEventListener(
      'iceconnectionstatechange',
      callIfOpen(() => onIceState(connection.iceConnectionState))
    );
    localStream.getTracks().forEach(track => connection.addTrack(track, localStream));
    if (isOfferer) await publishDescription(await connection.createOffer());
  };

  const applySignal = async ({ sdp, candidates }) => {
    if (!sdp) return;
    if (!hasRemoteDescription) {
      hasRemoteDescription = true;
      await connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
      if (!isOfferer) await publishDescription(await connection.createAnswer());
    }
    for (const candidate of candidates.slice(remoteCandidateCount)) {
      remoteCandidateCount += 1;
      // One unusable candidate does not stop the others from connecting.
      await connection.addIceCandidate(JSON.parse(candidate)).catch(() => {});
    }
  };

  enqueueStep(openConnection);

  return {
    receiveSignal: signal => enqueueStep(() => applySignal(signal)),
    close: () => {
      isClosed = true;
      pendingSteps.then(() => connection?.close());
    },
  };
};
