import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { Countdown } from './Countdown.js';

/** The other side's video, or what the call is waiting for. `opensAt` is set before the slot. */
export const CallStage = ({ call, localStream, peer, opensAt }) => {
  const { t } = useTranslation('video');
  const { VideoView } = useServices().webRtc;
  const isConnected = call.status === 'connected';
  const stage = opensAt ? 'countdown' : call.status;

  return (
    <View style={styles.stage}>
      {call.remoteStream && (
        <VideoView stream={call.remoteStream} style={StyleSheet.absoluteFill} />
      )}
      {!(isConnected && call.isPeerCameraOn) && (
        <Column gap="sm" align="center" aria-live="polite" style={styles.status}>
          <Avatar name={peer.name} size={88} />
          <AppText variant="heading" color="surface" align="center" maxFontSizeMultiplier={1.4}>
            {t(`stages.${stage}.title`, { name: peer.displayName })}
          </AppText>
          {opensAt && <Countdown endsAt={opensAt} />}
          <AppText color="outline" align="center" maxFontSizeMultiplier={1.4}>
            {t(`stages.${stage}.message`)}
          </AppText>
        </Column>
      )}
      {isConnected && !call.isPeerMicrophoneOn && (
        <Row style={styles.peerTag}>
          <Tag tone="warning" icon="microphone-off" label={t('peerMuted')} />
        </Row>
      )}
      <View role="img" aria-label={t('ownVideo')} style={styles.ownVideo}>
        {call.isCameraOn ? (
          <VideoView
            isMuted
            isOverlay
            isMirrored={call.isFrontCamera}
            stream={localStream}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="video-off" size={28} color="surface" />
        )}
      </View>
    </View>
  );
};

const OWN_VIDEO_HEIGHT = 128;

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: COLORS.text },
  status: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: OWN_VIDEO_HEIGHT,
    backgroundColor: COLORS.text,
  },
  peerTag: { position: 'absolute', top: SPACING.md, left: SPACING.lg },
  ownVideo: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: 96,
    height: OWN_VIDEO_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.secondaryText,
  },
});
