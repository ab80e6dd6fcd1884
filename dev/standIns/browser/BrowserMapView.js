import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MapPin, USER_DOT_SIZE, UserDot } from '../../../src/services/MapPin.js';
import { getMapRegion } from '../../../src/services/getMapRegion.js';

const PIN_TARGET_SIZE = 48;

/** A fictional river, park and streets, in place of map tiles. */
const MapDrawing = () => (
  <svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMid slice">
    <rect width="360" height="200" fill="#E8EEF4" />
    <rect x="100" y="40" width="64" height="52" rx="10" fill="#D3EBDA" />
    <rect x="286" y="168" width="58" height="44" rx="10" fill="#D3EBDA" />
    <g fill="none" stroke="white">
      <path d="M50 116 360 96M192 0l-14 200" strokeWidth="8" />
      <path d="M196 56 360 44M70 162l290 6M110 112l8 88M272 0l20 200" strokeWidth="4" />
    </g>
    <path d="M30-10c36 60-14 110 10 170l14 50" fill="none" stroke="#C3DAF3" strokeWidth="40" />
  </svg>
);

/** Plots the markers to scale on a drawn map, framed as on the phone. */
export const BrowserMapView = ({
  center,
  userPosition,
  markers = [],
  selectedId,
  onSelectMarker,
  onPressPosition,
  style,
}) => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const pixelsPerDegree = Math.min(width, height) / getMapRegion(center, markers).latitudeDelta;

  const projectPosition = ({ lat, lng }) => ({
    left: width / 2 + (lng - center.lng) * pixelsPerDegree,
    top: height / 2 - (lat - center.lat) * pixelsPerDegree,
  });

  const pressMap = ({ currentTarget, nativeEvent }) => {
    const bounds = currentTarget.getBoundingClientRect();
    onPressPosition?.({
      lat: center.lat - (nativeEvent.clientY - bounds.top - height / 2) / pixelsPerDegree,
      lng: center.lng + (nativeEvent.clientX - bounds.left - width / 2) / pixelsPerDegree,
    });
  };

  return (
    <View style={[styles.map, style]} onLayout={event => setSize(event.nativeEvent.layout)}>
      <Pressable testID="map-view" tabIndex={-1} style={StyleSheet.absoluteFill} onPress={pressMap}>
        <MapDrawing />
      </Pressable>
      {userPosition && (
        <View style={[styles.userDot, projectPosition(userPosition)]}>
          <UserDot />
        </View>
      )}
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.title}
          style={[styles.pin, projectPosition(marker), marker.id === selectedId && styles.selected]}
          onPress={() => onSelectMarker?.(marker.id)}
        >
          <MapPin kind={marker.kind} isSelected={marker.id === selectedId} />
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  userDot: { position: 'absolute', margin: -USER_DOT_SIZE / 2, pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: PIN_TARGET_SIZE,
    height: PIN_TARGET_SIZE,
    marginLeft: -PIN_TARGET_SIZE / 2,
    marginTop: -PIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  selected: { zIndex: 1 },
});
