import { memo, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { applyOpacity } from '../../../ui/theme';
import type { StandardMapProps } from '../MapRenderers';
import type { MapLine } from '../TrackMapProps';
import { convertFromLatLng, convertToLatLng } from './convertMapKitCamera';
import { useMapKitCamera } from './useMapKitCamera';

const MapKitLine = memo(function MapKitLine({ segments, color, widthPt }: MapLine): ReactElement[] {
  const coordinateLists = useMemo(
    () => segments.map((segment) => segment.map(([lon, lat]) => convertToLatLng({ lat, lon }))),
    [segments],
  );
  return coordinateLists.map((coordinates, index) => (
    <Polyline
      key={index}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={widthPt}
      lineCap="round"
      lineJoin="round"
    />
  ));
});

/** The Standard layer. */
export function MapKitMap(props: StandardMapProps): ReactElement {
  const { lines, accuracyCircle, annotations, isInteractive, isDark, onLongPress } = props;
  const mapRef = useRef<MapView>(null);
  const cameraProps = useMapKitCamera(mapRef, props);
  return (
    <MapView
      {...cameraProps}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      {/* MapKit draws the latest update on top, so an inserted line must update the later ones. */}
      {lines.map((line, index) => (
        <MapKitLine key={index} {...line} />
      ))}
      {accuracyCircle && (
        <Circle
          center={convertToLatLng(accuracyCircle.center)}
          radius={accuracyCircle.radiusM}
          fillColor={applyOpacity(accuracyCircle.color, accuracyCircle.opacity)}
          strokeColor="transparent"
        />
      )}
      {annotations.map(({ id, position, view, label, onPress }, index) => (
        <Marker
          key={id}
          coordinate={convertToLatLng(position)}
          zIndex={index}
          // The native marker does not receive `accessibilityLabel`.
          title={label}
          onPress={() => onPress?.()}
        >
          {/* The marker takes the size of its first native child, so the root must not be flattened. */}
          <View collapsable={false}>{view}</View>
        </Marker>
      ))}
    </MapView>
  );
}
