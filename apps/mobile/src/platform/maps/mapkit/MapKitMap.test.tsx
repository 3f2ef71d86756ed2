import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { StandardMap } from './StandardMap';

const mockMapHandle = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMapHandle);
      return <View testID="MapView" {...props} />;
    },
    Circle: (props) => <View testID="Circle" {...props} />,
    Marker: (props) => <View testID="Marker" {...props} />,
    Polyline: (props) => <View testID="Polyline" {...props} />,
  };
});

const CENTER = { lat: 47.27, lon: 11.4 };
const CAMERA = { center: CENTER, zoom: 14, bearingDeg: 0 };
const DEFAULT_PROPS = {
  size: { width: 512, height: 700 },
  camera: CAMERA,
  lines: [],
  accuracyCircle: null,
  annotations: [],
  isInteractive: true,
  isDark: true,
};
/** At zoom 13, a view of 512 pt is one tile wide. */
const ZOOM_13_REGION = {
  latitude: 47,
  longitude: 11,
  latitudeDelta: 0.04,
  longitudeDelta: 360 / 2 ** 13,
};

async function fireMapEvent(name, payload) {
  await fireEvent(screen.getByTestId('MapView'), name, payload);
}

async function renderMap(props = {}) {
  await render(<StandardMap {...DEFAULT_PROPS} {...props} />);
  await fireMapEvent('mapReady');
}

async function setCamera(camera) {
  await screen.rerender(<StandardMap {...DEFAULT_PROPS} camera={camera} />);
}

beforeEach(() => jest.clearAllMocks());

it('starts at the camera', async () => {
  await renderMap();

  expect(screen.getByTestId('MapView').props.initialRegion).toMatchObject({
    latitude: 47.27,
    longitude: 11.4,
    longitudeDelta: 360 / 2 ** 14,
  });
});

it('draws one polyline per segment, with longitudes that MapKit accepts', async () => {
  const segments = [
    [
      [179, 1],
      [179.5, 2],
    ],
    [
      [179.5, 3],
      [180.5, 4],
    ],
  ];

  await renderMap({ lines: [{ id: 'track', segments, color: '#FFB340', widthPt: 3 }] });

  const polylines = screen.getAllByTestId('Polyline');
  expect(polylines).toHaveLength(2);
  expect(polylines[1].props).toMatchObject({
    coordinates: [
      { latitude: 3, longitude: 179.5 },
      { latitude: 4, longitude: -179.5 },
    ],
    strokeColor: '#FFB340',
    strokeWidth: 3,
  });
});

it('draws the accuracy circle in meters', async () => {
  await renderMap({
    accuracyCircle: { center: CENTER, radiusM: 25, color: '#6CC3FF', opacity: 0.2 },
  });

  expect(screen.getByTestId('Circle').props).toMatchObject({ radius: 25, fillColor: '#6CC3FF33' });
});

it('reports a press on an annotation', async () => {
  const onPress = jest.fn();
  await renderMap({
    annotations: [{ id: 'a', position: CENTER, view: <Text>Car</Text>, label: 'Car', onPress }],
  });

  await fireEvent.press(screen.getByText('Car'));

  expect(onPress).toHaveBeenCalled();
});

it('gives a marker one native child, by which MapKit centers it', async () => {
  await renderMap({
    annotations: [{ id: 'a', position: CENTER, view: <Text>Car</Text>, label: 'Car' }],
  });

  const { children } = screen.getByTestId('Marker');
  expect(children.map(({ props }) => props.collapsable)).toEqual([false]);
});

it('reports the position of a long press', async () => {
  const onLongPress = jest.fn();
  await renderMap({ onLongPress });

  await fireMapEvent('longPress', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

it('disables the gestures of a non-interactive map', async () => {
  await renderMap({ isInteractive: false });

  expect(screen.getByTestId('MapView').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

it('animates to a changed camera', async () => {
  await renderMap();

  await setCamera({ ...CAMERA, zoom: 13 });

  expect(mockMapHandle.animateToRegion.mock.calls).toMatchObject([
    [{ longitudeDelta: ZOOM_13_REGION.longitudeDelta }, 300],
  ]);
});

it('reports the camera after a gesture', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });

  await fireMapEvent('panDrag');
  await fireMapEvent('regionChangeComplete', ZOOM_13_REGION);

  expect(onCameraChange).toHaveBeenCalledWith({
    center: { lat: 47, lon: 11 },
    zoom: 13,
    bearingDeg: 0,
  });
});

it('reports the zoom of a rotated map from the camera altitude', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ camera: { ...CAMERA, bearingDeg: 90 }, onCameraChange });
  const [mapKitCamera] = mockMapHandle.animateCamera.mock.lastCall;
  mockMapHandle.getCamera.mockResolvedValue({
    ...mapKitCamera,
    altitude: mapKitCamera.altitude * 2,
  });

  await fireMapEvent('panDrag');
  await fireMapEvent('regionChangeComplete', ZOOM_13_REGION);

  expect(onCameraChange).toHaveBeenCalledWith({ center: CENTER, zoom: 13, bearingDeg: 90 });
});

it('does not report its own animation as a gesture', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });

  await fireMapEvent('regionChangeComplete', ZOOM_13_REGION);

  expect(onCameraChange).not.toHaveBeenCalled();
});

it('does not animate to the camera that it reported', async () => {
  await renderMap();
  await fireMapEvent('panDrag');
  await fireMapEvent('regionChangeComplete', ZOOM_13_REGION);

  await setCamera({ center: { lat: 47, lon: 11 }, zoom: 13, bearingDeg: 0 });

  expect(mockMapHandle.animateToRegion).not.toHaveBeenCalled();
});
