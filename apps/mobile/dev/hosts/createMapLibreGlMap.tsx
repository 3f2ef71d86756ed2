import { Layer, Map, Marker, Source, type MapRef } from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useRef, type ComponentType, type ReactElement } from 'react';

import type { FileSystem } from '../../src/platform/files/FileSystem';
import { readFile } from '../../src/platform/files/readFile';
import {
  createAccuracyOverlay,
  createLineOverlay,
  type Overlay,
} from '../../src/platform/maps/maplibre/Overlay';
import {
  CAMERA_TRANSITION_MS,
  useMapLibreCamera,
} from '../../src/platform/maps/maplibre/useMapLibreCamera';
import type { StyledMapProps } from '../../src/platform/maps/MapRenderers';

/** MapLibre GL JS hands `file:` URLs to the browser, so they are renamed to `app-file:`. */
const PROTOCOL_PREFIX = 'app-';

function renderOverlay(id: string, { geometry, layer }: Overlay): ReactElement {
  return (
    <Source key={id} id={id} type="geojson" data={geometry}>
      <Layer id={id} {...layer} />
    </Source>
  );
}

function MapLibreGlMap(props: StyledMapProps): ReactElement {
  const { mapStyle, lines, accuracyCircle, annotations, isInteractive, onLongPress } = props;
  const mapRef = useRef<MapRef>(null);
  const camera = useMapLibreCamera(props, (viewState) =>
    mapRef.current?.easeTo({ ...viewState, duration: CAMERA_TRANSITION_MS }),
  );
  const { center, zoom, bearing } = camera.initialViewState;

  return (
    <Map
      ref={mapRef}
      mapLib={maplibre}
      mapStyle={mapStyle}
      initialViewState={{ longitude: center[0], latitude: center[1], zoom, bearing }}
      transformRequest={(url) => ({ url: url.startsWith('file:') ? PROTOCOL_PREFIX + url : url })}
      interactive={isInteractive}
      attributionControl={false}
      dragRotate={false}
      touchPitch={false}
      onLoad={({ target }) => {
        // For the JavaScript console and the browser tests.
        Object.assign(globalThis, { maplibreMap: target });
        camera.handleLoad();
      }}
      onMoveStart={({ originalEvent }) => camera.handleMoveStart(originalEvent !== undefined)}
      onMoveEnd={({ target, viewState }) =>
        camera.handleMoveEnd({ ...viewState, center: target.getCenter().wrap().toArray() })
      }
      onContextMenu={({ lngLat }) => onLongPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng })}
    >
      {lines.map((line, index) => renderOverlay(`line-${index}`, createLineOverlay(line)))}
      {accuracyCircle && renderOverlay('accuracy', createAccuracyOverlay(accuracyCircle))}
      {annotations.map(({ id, position, view, onPress }) => (
        <Marker key={id} longitude={position.lon} latitude={position.lat} onClick={onPress}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}

/** The browser's counterpart of `MapLibreMap`. It reads `file:` URLs from `fileSystem`. */
export function createMapLibreGlMap(fileSystem: FileSystem): ComponentType<StyledMapProps> {
  maplibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  maplibre.addProtocol(`${PROTOCOL_PREFIX}file`, async ({ url }) => {
    const uri = new URL(url.slice(PROTOCOL_PREFIX.length)).href;
    if (!fileSystem.exists(uri)) throw new maplibre.AJAXError(404, 'Not Found', uri, new Blob());
    return { data: readFile(fileSystem, uri).buffer };
  });
  return MapLibreGlMap;
}
