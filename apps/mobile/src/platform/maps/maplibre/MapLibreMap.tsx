import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StyledMapProps } from '../MapRenderers';
import { MAX_ZOOM, MIN_ZOOM } from '../mercator';
import type { MapLine } from '../TrackMapProps';
import { createAccuracyOverlay, createLineOverlay, type Overlay } from './Overlay';
import { CAMERA_TRANSITION_MS, useMapLibreCamera } from './useMapLibreCamera';

function OverlaySource({
  id,
  afterId,
  geometry,
  layer,
}: Overlay & { id: string; afterId?: string }): ReactElement {
  return (
    <GeoJSONSource id={id} data={geometry}>
      <Layer id={id} afterId={afterId} {...layer} />
    </GeoJSONSource>
  );
}

/** Memoized, because `GeoJSONSource` serializes its data on every render. */
const LineSource = memo(function LineSource({
  index,
  ...line
}: MapLine & { index: number }): ReactElement {
  // Android restores the layers in arbitrary order after a style change.
  const afterId = index === 0 ? undefined : `line-${index - 1}`;
  return <OverlaySource id={`line-${index}`} afterId={afterId} {...createLineOverlay(line)} />;
});

/** The MapLibre Native renderer. The app draws the compass, scale bar and attribution itself. */
export function MapLibreMap(props: StyledMapProps): ReactElement {
  const { mapStyle, lines, accuracyCircle, annotations, isInteractive, onLongPress } = props;
  const cameraRef = useRef<CameraRef>(null);
  const camera = useMapLibreCamera(props, (viewState) =>
    cameraRef.current?.easeTo({ ...viewState, duration: CAMERA_TRANSITION_MS }),
  );

  return (
    <Map
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      // A SurfaceView ignores the rounded corners of an embedded map.
      androidView={isInteractive ? 'surface' : 'texture'}
      onDidFinishLoadingStyle={camera.handleLoad}
      onRegionWillChange={({ nativeEvent }) => camera.handleMoveStart(nativeEvent.userInteraction)}
      onRegionDidChange={({ nativeEvent }) => camera.handleMoveEnd(nativeEvent)}
      onLongPress={({ nativeEvent: { lngLat } }) =>
        onLongPress?.({ lat: lngLat[1], lon: lngLat[0] })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={camera.initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {lines.map((line, index) => (
        <LineSource key={index} index={index} {...line} />
      ))}
      {accuracyCircle && <OverlaySource id="accuracy" {...createAccuracyOverlay(accuracyCircle)} />}
      {annotations.map(({ id, position, label, view, onPress }, index) => (
        <Marker
          key={id}
          id={id}
          lngLat={[position.lon, position.lat]}
          // Without it, iOS stacks the markers by latitude.
          style={{ zIndex: index }}
          onPress={onPress}
        >
          <View accessible role={onPress ? 'button' : 'img'} aria-label={label}>
            {view}
          </View>
        </Marker>
      ))}
    </Map>
  );
}
