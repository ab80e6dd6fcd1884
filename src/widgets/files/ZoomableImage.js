import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import {
  changeZoom,
  getGestureStep,
  INITIAL_ZOOM,
  MAX_SCALE,
  measureTouches,
} from '../../utilities/zoom.js';
import { IconButton } from '../IconButton.js';
import { Row } from '../Row.js';

const BUTTON_ZOOM_FACTOR = 1.5;

/** An image that follows pinch and drag gestures, with zoom buttons for those who cannot pinch. */
export const ZoomableImage = ({ uri, label }) => {
  const { t } = useTranslation('records');
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const previousTouchesRef = useRef(null);

  const applyStep = step => setZoom(current => changeZoom(current, step, viewport));

  const followGesture = ({ nativeEvent }) => {
    const touches = measureTouches(nativeEvent.touches);
    if (previousTouchesRef.current) applyStep(getGestureStep(previousTouchesRef.current, touches));
    previousTouchesRef.current = touches;
  };

  // The midpoint jumps when a finger is added or lifted.
  const restartGesture = () => {
    previousTouchesRef.current = null;
  };

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <View style={styles.viewport} onLayout={event => setViewport(event.nativeEvent.layout)}>
      <View
        style={styles.fill}
        onStartShouldSetResponder={() => true}
        onResponderStart={restartGesture}
        onResponderEnd={restartGesture}
        onResponderMove={followGesture}
      >
        <View style={[styles.fill, { transform }]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </View>
      </View>
      <Row gap="xs" style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('viewer.zoomOut')}
          isDisabled={zoom.scale === 1}
          onPress={() => applyStep({ factor: 1 / BUTTON_ZOOM_FACTOR })}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('viewer.zoomIn')}
          isDisabled={zoom.scale === MAX_SCALE}
          onPress={() => applyStep({ factor: BUTTON_ZOOM_FACTOR })}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.text },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
});
