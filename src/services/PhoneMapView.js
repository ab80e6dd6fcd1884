import { useEffect, useRef, useState } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { MapPin, UserDot } from './MapPin.js';
import { getMapRegion } from './getMapRegion.js';

const TIP_ANCHOR = { x: 0.5, y: 1 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google's own hospital pins would look like verified facilities. */
const MAP_STYLE = [{ featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] }];

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const DRAW_DURATION_MS = 1000;

/** A marker redraws its child view on every frame until told to stop, which slows a cheap phone. */
const StaticMarker = props => {
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker tracksViewChanges={isDrawing} {...props} />;
};

/** A Google map that frames `center` with its nearest markers. */
export const PhoneMapView = ({
  center,
  userPosition,
  markers = [],
  selectedId,
  onSelectMarker,
  onPressPosition,
  style,
}) => {
  const mapRef = useRef(null);
  const region = getMapRegion(center, markers);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  const pressMap = ({ nativeEvent: { action, coordinate } }) => {
    if (action === 'marker-press') return;
    onPressPosition?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      customMapStyle={MAP_STYLE}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={style}
      onPress={pressMap}
    >
      {userPosition && (
        <StaticMarker coordinate={toCoordinate(userPosition)} anchor={CENTER_ANCHOR}>
          <UserDot />
        </StaticMarker>
      )}
      {markers.map(marker => (
        <StaticMarker
          key={`${marker.id}-${marker.id === selectedId}`}
          coordinate={toCoordinate(marker)}
          anchor={TIP_ANCHOR}
          accessibilityLabel={marker.title}
          zIndex={marker.id === selectedId ? 2 : 1}
          onPress={() => onSelectMarker?.(marker.id)}
        >
          <MapPin kind={marker.kind} isSelected={marker.id === selectedId} />
        </StaticMarker>
      ))}
    </MapView>
  );
};
