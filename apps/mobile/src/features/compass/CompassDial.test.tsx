import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { FakeHeadingSource } from '../../../dev/fakes/FakeHeadingSource';
import { FakeDeviceState } from '../../../dev/fakes/FakeSystemServices';
import { ServicesContext } from '../../ServicesContext';
import { CompassDial } from './CompassDial';

// The router's testing library would replace Reanimated with a mock that does not animate.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

async function renderDial() {
  const headingSource = new FakeHeadingSource();
  const onRender = jest.fn();
  await render(
    <ServicesContext
      value={{ access: {}, platform: { headingSource, deviceState: new FakeDeviceState() } }}
    >
      <Profiler id="dial" onRender={onRender}>
        <CompassDial targetBearingDeg={null} />
      </Profiler>
    </ServicesContext>,
  );

  async function emitHeading(headingDeg, durationMs = 1000) {
    await act(() => headingSource.emitHeading(headingDeg));
    await act(() => jest.advanceTimersByTime(durationMs));
  }

  return { emitHeading, onRender };
}

function getRotationDeg() {
  const dial = screen.getByTestId('dial', { includeHiddenElements: true });
  return parseFloat(getAnimatedStyle(dial).transform[0].rotate);
}

it('turns counterclockwise to bring east to the top', async () => {
  const { emitHeading } = await renderDial();

  await emitHeading(90);

  expect(getRotationDeg()).toBeCloseTo(-90, 1);
});

it('turns by 2° from 359° to 1°', async () => {
  const { emitHeading } = await renderDial();
  await emitHeading(359);
  const initialRotationDeg = getRotationDeg();

  await emitHeading(1);

  expect(getRotationDeg() - initialRotationDeg).toBeCloseTo(-2, 1);
});

describe('50 samples in one second', () => {
  async function emitSamples() {
    const { emitHeading, onRender } = await renderDial();
    onRender.mockClear();
    for (let headingDeg = 1; headingDeg <= 50; headingDeg += 1) await emitHeading(headingDeg, 20);
    await act(() => jest.advanceTimersByTime(200));
    return onRender;
  }

  it('cause fewer than 10 renders', async () => {
    const onRender = await emitSamples();

    expect(onRender.mock.calls.length).toBeLessThan(10);
  });

  it('leave the last sample in the readout', async () => {
    await emitSamples();

    expect(screen.getByText('50°')).toBeVisible();
  });
});
