import { Map, Marker, type MapRef } from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useMemo, useRef, type ComponentType, type ReactElement } from 'react';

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

type MapStyle = StyledMapProps['mapStyle'];

/** `Source` and `Layer` components would disappear until a changed style has finished loading. */
function addOverlays(style: MapStyle, overlays: readonly Overlay[]): MapStyle {
  const sources = { ...style.sources };
  const layers = [...style.layers];
  for (const [index, { geometry, layer }] of overlays.entries()) {
    const id = `overlay-${index}`;
    sources[id] = { type: 'geojson', data: geometry };
    layers.push({ ...layer, id, source: id });
  }
  return { ...style, sources, layers };
}

function MapLibreGlMap(props: StyledMapProps): ReactElement {
  const { mapStyle, lines, accuracyCircle, annotations, isInteractive, onLongPress } = props;
  const mapRef = useRef<MapRef>(null);
  const camera = useMapLibreCamera(props, (viewState) =>
    mapRef.current?.easeTo({ ...viewState, duration: CAMERA_TRANSITION_MS }),
  );
  const { center, zoom, bearing } = camera.initialViewState;
  const styleWithOverlays = useMemo(() => {
    const overlays = lines.map(createLineOverlay);
    if (accuracyCircle) overlays.push(createAccuracyOverlay(accuracyCircle));
    return addOverlays(mapStyle, overlays);
  }, [mapStyle, lines, accuracyCircle]);

  return (
    <Map
      ref={mapRef}
      mapLib={maplibre}
      mapStyle={styleWithOverlays}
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
      onRender={({ target }) => target.getContainer().setAttribute('aria-busy', 'true')}
      onIdle={({ target }) => target.getContainer().setAttribute('aria-busy', 'false')}
      onMoveStart={({ originalEvent }) => camera.handleMoveStart(originalEvent !== undefined)}
      onMoveEnd={({ target, viewState }) =>
        camera.handleMoveEnd({ ...viewState, center: target.getCenter().wrap().toArray() })
      }
      onContextMenu={({ lngLat }) => onLongPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng })}
    >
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
