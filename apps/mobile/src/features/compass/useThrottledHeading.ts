import { useEffect, useRef, useState } from 'react';

import type { Heading } from '../../platform/heading/HeadingSource';
import { useHeadingListener } from './useHeadingListener';

/**
 * Returns the value that `selectValue` derives from the latest heading. Renders at most once per
 * `intervalMs`, and only when that value changes.
 */
export function useThrottledHeading<Value>(
  intervalMs: number,
  initialValue: Value,
  selectValue: (heading: Heading | null, previousValue: Value) => Value,
): Value {
  const [value, setValue] = useState(initialValue);
  const latestValue = useRef(initialValue);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function publishValue(): void {
    const publishedValue = latestValue.current;
    setValue(publishedValue);
    timeout.current = setTimeout(() => {
      timeout.current = undefined;
      if (latestValue.current !== publishedValue) publishValue();
    }, intervalMs);
  }

  useHeadingListener((heading) => {
    const previousValue = latestValue.current;
    latestValue.current = selectValue(heading, previousValue);
    if (latestValue.current !== previousValue && timeout.current === undefined) publishValue();
  });
  useEffect(
    () => () => {
      clearTimeout(timeout.current);
      timeout.current = undefined;
    },
    [],
  );

  return value;
}
