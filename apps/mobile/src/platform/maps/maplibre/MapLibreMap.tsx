import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StyledMapProps } from '../MapRenderers';
import { MAX_ZOOM, MIN_ZOOM } from '../mercator';
import { createAccuracyOverlay, createLineOverlay, type Overlay } from './Overlay';
import { CAMERA_TRANSITION_MS, useMapLibreCamera } from './useMapLibreCamera';

/** Memoized, because `GeoJSONSource` serializes its data on every render. */
const OverlaySource = memo(function OverlaySource({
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
});

/** The MapLibre Native renderer. The app draws the compass, scale bar and attribution itself. */
export function MapLibreMap(props: StyledMapProps): ReactElement {
  const { mapStyle, lines, accuracyCircle, annotations, isInteractive, onLongPress } = props;
  const cameraRef = useRef<CameraRef>(null);
  const camera = useMapLibreCamera(props, (viewState) =>
    cameraRef.current?.easeTo({ ...viewState, duration: CAMERA_TRANSITION_MS }),
  );
  const lineOverlays = useMemo(() => lines.map(createLineOverlay), [lines]);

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
      {/* Android restores the layers in arbitrary order after a style change, hence `afterId`. */}
      {lineOverlays.map((overlay, index) => (
        <OverlaySource
          key={index}
          id={`line-${index}`}
          afterId={index === 0 ? undefined : `line-${index - 1}`}
          {...overlay}
        />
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
