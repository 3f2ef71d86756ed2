import { computeBearingDeg, computeDistanceM } from '@hiking/tracker';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ServicesContext } from '../../../ServicesContext';
import { UnitFormatter } from '../../../ui/UnitFormatter';
import { GridMap } from './GridMap';

jest.useFakeTimers();

/** 100 pt are 324 m. */
const CAMERA = { center: { lat: 47.27, lon: 11.4 }, zoom: 14, bearingDeg: 0 };

/** Returns the argument that the `callbackName` prop receives. */
async function performGesture(testId, callbackName, startEvent, endEvent = startEvent) {
  const callback = jest.fn();
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={{ settings: { formatter: new UnitFormatter('metric', 'en-US') } }}>
        <GridMap
          isInteractive
          size={{ width: 400, height: 600 }}
          camera={CAMERA}
          lines={[]}
          accuracyCircle={null}
          annotations={[]}
          {...{ [callbackName]: callback }}
        />
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTime(500));
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.ACTIVE, ...startEvent },
    { state: State.ACTIVE, ...endEvent },
    { state: State.END, ...endEvent },
  ]);
  await act(() => jest.advanceTimersByTime(100));
  return callback.mock.lastCall[0];
}

it('moves the camera east when the map is dragged to the left', async () => {
  const { center } = await performGesture(
    'pan',
    'onCameraChange',
    { translationX: 0 },
    { translationX: -100, velocityX: 0 },
  );

  expect(computeBearingDeg(CAMERA.center, center)).toBeCloseTo(90, 1);
  expect(computeDistanceM(CAMERA.center, center)).toBeCloseTo(324, 0);
});

it('zooms in by one level on a pinch to twice the size', async () => {
  const { zoom } = await performGesture('pinch', 'onCameraChange', { scale: 1 }, { scale: 2 });

  expect(zoom).toBe(15);
});

it('reports the position under a long press', async () => {
  const position = await performGesture('longPress', 'onLongPress', { x: 200, y: 400 });

  expect(computeBearingDeg(CAMERA.center, position)).toBeCloseTo(180, 1);
  expect(computeDistanceM(CAMERA.center, position)).toBeCloseTo(324, 0);
});
