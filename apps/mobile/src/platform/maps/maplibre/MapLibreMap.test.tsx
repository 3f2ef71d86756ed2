import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { StyledMapProps } from '../MapRenderers';
import { MapLibreMap } from './MapLibreMap';

const mockEaseTo = jest.fn();

// Each MapLibre component becomes a host element of the same name, which exposes its props.
jest.mock('@maplibre/maplibre-react-native', () => {
  const React = jest.requireActual('react');
  function Camera({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({ easeTo: mockEaseTo }));
    return React.createElement('Camera', props);
  }
  return { Camera, Map: 'Map', GeoJSONSource: 'GeoJSONSource', Layer: 'Layer', Marker: 'Marker' };
});

const POSITION = { lat: 47.3, lon: 11.4 };
const PROPS: StyledMapProps = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  size: { width: 390, height: 700 },
  camera: { center: POSITION, zoom: 14, bearingDeg: 0 },
  lines: [],
  accuracyCircle: null,
  annotations: [],
  isInteractive: true,
};
const MOVED_CAMERA = { center: { lat: 47.31, lon: 11.42 }, zoom: 15, bearingDeg: 90 };
const MOVED_VIEW_STATE = { center: [11.42, 47.31], zoom: 15, bearing: 90 };

const listElements = (type: string) =>
  screen.container.queryAll((element) => element.type === type);
const getElement = (type: string) => listElements(type)[0];

async function renderLoadedMap(props: Partial<StyledMapProps> = {}) {
  await render(<MapLibreMap {...PROPS} {...props} />);
  await fireEvent(getElement('Map'), 'didFinishLoadingStyle');
}

async function moveMap(userInteraction: boolean) {
  const event = { nativeEvent: { ...MOVED_VIEW_STATE, userInteraction } };
  await fireEvent(getElement('Map'), 'regionWillChange', event);
  await fireEvent(getElement('Map'), 'regionDidChange', event);
}

beforeEach(() => mockEaseTo.mockClear());

it('passes the style object', async () => {
  await renderLoadedMap();

  expect(getElement('Map').props.mapStyle).toBe(PROPS.mapStyle);
});

it.each([true, false])(
  'sets pan and zoom to isInteractive %s, and never rotates or tilts',
  async (isInteractive) => {
    await renderLoadedMap({ isInteractive });

    expect(getElement('Map').props).toMatchObject({
      dragPan: isInteractive,
      touchZoom: isInteractive,
      touchRotate: false,
      touchPitch: false,
    });
  },
);

it('starts at the camera, longitude first', async () => {
  await renderLoadedMap({ camera: MOVED_CAMERA });

  expect(getElement('Camera').props.initialViewState).toEqual(MOVED_VIEW_STATE);
});

it('moves to a camera that changed while the style was loading', async () => {
  await render(<MapLibreMap {...PROPS} />);
  await screen.rerender(<MapLibreMap {...PROPS} camera={MOVED_CAMERA} />);
  expect(mockEaseTo).not.toHaveBeenCalled();

  await fireEvent(getElement('Map'), 'didFinishLoadingStyle');

  expect(mockEaseTo).toHaveBeenCalledWith(expect.objectContaining(MOVED_VIEW_STATE));
});

it('reports the camera after a gesture', async () => {
  const onCameraChange = jest.fn();
  await renderLoadedMap({ onCameraChange });

  await moveMap(true);

  expect(onCameraChange).toHaveBeenCalledWith(MOVED_CAMERA);
});

it('reports the end of a gesture that interrupted an animation', async () => {
  const onCameraChange = jest.fn();
  await renderLoadedMap({ onCameraChange });
  await moveMap(true);

  await fireEvent(getElement('Map'), 'regionDidChange', {
    nativeEvent: { ...MOVED_VIEW_STATE, zoom: 12 },
  });

  expect(onCameraChange).toHaveBeenLastCalledWith({ ...MOVED_CAMERA, zoom: 12 });
});

it('does not report its own camera animation', async () => {
  const onCameraChange = jest.fn();
  await renderLoadedMap({ onCameraChange });

  await moveMap(false);

  expect(onCameraChange).not.toHaveBeenCalled();
});

it('does not animate to the camera that it has just reported', async () => {
  await renderLoadedMap();
  await moveMap(true);

  await screen.rerender(<MapLibreMap {...PROPS} camera={MOVED_CAMERA} />);

  expect(mockEaseTo).not.toHaveBeenCalled();
});

it('draws the segments of a line unconnected, in its color and width', async () => {
  const segments = [
    [
      [11.4, 47.3],
      [11.41, 47.3],
    ],
    [
      [11.42, 47.3],
      [11.43, 47.3],
    ],
  ];

  await renderLoadedMap({
    lines: [{ id: 'track', segments, color: '#FFB340', widthPt: 4 }],
  });

  expect(getElement('GeoJSONSource').props.data).toEqual({
    type: 'MultiLineString',
    coordinates: segments,
  });
  expect(getElement('Layer').props.paint).toMatchObject({
    'line-color': '#FFB340',
    'line-width': 4,
  });
});

it('stacks each line above the previous one', async () => {
  const line = { segments: [], color: '#FFB340', widthPt: 4 };

  await renderLoadedMap({ lines: ['route', 'track'].map((id) => ({ ...line, id })) });

  const [routeLayer, trackLayer] = listElements('Layer');
  expect(trackLayer.props.afterId).toBe(routeLayer.props.id);
});

it('does not serialize the route again when the track changes', async () => {
  const route = { id: 'route', segments: [], color: '#6CC3FF', widthPt: 8 };
  const createLines = () => [{ ...route }, { ...route, id: 'track', segments: [] }];
  await renderLoadedMap({ lines: createLines() });
  const { data } = getElement('GeoJSONSource').props;

  await screen.rerender(<MapLibreMap {...PROPS} lines={createLines()} />);

  expect(getElement('GeoJSONSource').props.data).toBe(data);
});

it('scales the accuracy circle in meters', async () => {
  const equatorLengthM = 40_075_017;

  await renderLoadedMap({
    accuracyCircle: {
      center: { lat: 0, lon: 0 },
      radiusM: equatorLengthM / 512,
      color: '#6CC3FF',
      opacity: 0.2,
    },
  });

  const [zoom, radiusPt] = getElement('Layer').props.paint['circle-radius'].slice(3);
  expect([zoom, radiusPt]).toEqual([0, expect.closeTo(1)]);
});

it('mounts an annotation in a pressable marker at its position', async () => {
  const onPress = jest.fn();

  await renderLoadedMap({
    annotations: [{ id: 'car', position: POSITION, label: 'Car', view: <Text>Car</Text>, onPress }],
  });

  expect(getElement('Marker').props).toMatchObject({ lngLat: [11.4, 47.3], onPress });
  expect(getElement('Marker')).toHaveTextContent('Car');
});

it('reports the position of a long press', async () => {
  const onLongPress = jest.fn();
  await renderLoadedMap({ onLongPress });

  await fireEvent(getElement('Map'), 'longPress', { nativeEvent: { lngLat: [11.4, 47.3] } });

  expect(onLongPress).toHaveBeenCalledWith(POSITION);
});
