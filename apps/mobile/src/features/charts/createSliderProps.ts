import clamp from 'lodash/clamp';
import type { ViewProps } from 'react-native';

/** A screen reader crosses the chart in this many swipes. */
const STEP_COUNT = 20;

interface Slider {
  label: string;
  valueText: string;
  sampleIndex: number;
  sampleCount: number;
  onChange: (sampleIndex: number) => void;
}

/** Returns the props that let a screen reader move a chart cursor. */
export function createSliderProps({
  label,
  valueText,
  sampleIndex,
  sampleCount,
  onChange,
}: Slider): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      const step = direction * Math.ceil(sampleCount / STEP_COUNT);
      onChange(clamp(sampleIndex + step, 0, sampleCount - 1));
    },
  };
}
