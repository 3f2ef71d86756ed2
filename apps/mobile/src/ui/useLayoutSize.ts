import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface LayoutSize {
  /** Null until the view is measured. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that receives `onLayout`. A hidden view keeps its last size. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return { size, onLayout };
}
