import { PathVerb } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

export const CHART_SIZE = { width: 300, height: 200 };

function getChart() {
  return screen.getByLabelText(/^Elevation chart/);
}

/** Jest runs no layout, and the chart draws nothing before it is measured. */
export async function layOutChart() {
  await fireEvent(getChart(), 'layout', { nativeEvent: { layout: CHART_SIZE } });
}

/** The Skia path that the chart strokes. */
export function getLinePath() {
  const [line] = getChart().queryAll(
    ({ type, props }) => type === 'skPath' && props.style === 'stroke',
  );
  return line.props.path;
}

/** The verb and the end point of each command of the stroked path. */
export function readDrawnLine() {
  return (getLinePath().toCmds() as number[][]).map((command) => ({
    verb: PathVerb[command[0]],
    x: command.at(-2)!,
    y: command.at(-1)!,
  }));
}

export async function dragOnChart(startX: number, endX: number) {
  const pan = createGestureController('chart-pan');
  await act(() => pan.begin({ x: startX }));
  await act(() => pan.activate({ x: startX }));
  await act(() => pan.update({ x: endX }));
  await act(() => pan.end({ x: endX }));
}
