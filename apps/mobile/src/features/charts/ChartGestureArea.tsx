import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { ChartScale } from './geometry/ChartScale';
import { findNearestSampleIndex } from './geometry/findNearestSampleIndex';
import type { ProfileSample } from './geometry/ProfileSample';

interface ChartGestureAreaProps {
  samples: readonly ProfileSample[];
  scale: ChartScale;
  /** Called with the sample under a tap, or under the start of a horizontal drag. */
  onStart: (sampleIndex: number) => void;
  onMove: (sampleIndex: number) => void;
  children: ReactNode;
}

/** Covers the plot and reports touches as sample indexes. A vertical drag scrolls the screen. */
export function ChartGestureArea({
  samples,
  scale,
  onStart,
  onMove,
  children,
}: ChartGestureAreaProps): ReactElement {
  function findSampleIndex(canvasX: number): number {
    return findNearestSampleIndex(samples, scale.unprojectX(canvasX));
  }

  const pan = usePanGesture({
    testID: 'chart-pan',
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onActivate: ({ x }) => onStart(findSampleIndex(x)),
    onUpdate: ({ x }) => onMove(findSampleIndex(x)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x }) => onStart(findSampleIndex(x)),
  });
  const gesture = useCompetingGestures(pan, tap);
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={scale.size}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
