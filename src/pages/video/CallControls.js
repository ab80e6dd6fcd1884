import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePressHandler } from '../../hooks/usePressHandler.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';

const APPEARANCES = {
  on: { fill: 'divider', content: 'text' },
  off: { fill: 'text', content: 'surface' },
  end: { fill: 'error', content: 'surface' },
};

const CallButton = ({ icon, label, appearance = 'on', onPress }) => {
  const { handlePress } = usePressHandler(onPress);
  const { fill, content } = APPEARANCES[appearance];

  return (
    <Touchable aria-label={label} style={styles.button} onPress={handlePress}>
      <View style={[styles.circle, { backgroundColor: COLORS[fill] }]}>
        <Icon name={icon} size={28} color={content} />
      </View>
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
};

export const CallControls = ({ call, onHangUp }) => {
  const { t } = useTranslation('video');
  const { isCameraOn, isMicrophoneOn } = call;

  return (
    <Row gap="xs" align="flex-start">
      <CallButton
        icon={isMicrophoneOn ? 'microphone' : 'microphone-off'}
        label={t(isMicrophoneOn ? 'controls.mute' : 'controls.unmute')}
        appearance={isMicrophoneOn ? 'on' : 'off'}
        onPress={call.toggleMicrophone}
      />
      <CallButton
        icon={isCameraOn ? 'video' : 'video-off'}
        label={t(isCameraOn ? 'controls.stopCamera' : 'controls.startCamera')}
        appearance={isCameraOn ? 'on' : 'off'}
        onPress={call.toggleCamera}
      />
      <CallButton icon="camera-flip-outline" label={t('controls.flip')} onPress={call.flipCamera} />
      <CallButton
        icon="phone-hangup"
        label={t('controls.hangUp')}
        appearance="end"
        onPress={onHangUp}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
