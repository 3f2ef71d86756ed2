import { useIsFocused } from 'expo-router';
import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../ServicesContext';

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { deviceState } = useServices().platform;
  const subscribe = useCallback(
    (onChange: () => void) => reaction(() => deviceState.isForeground, onChange),
    [deviceState],
  );
  const isForeground = useSyncExternalStore(subscribe, () => deviceState.isForeground);
  return useIsFocused() && isForeground;
}
