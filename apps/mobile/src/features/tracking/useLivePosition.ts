import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '../../ServicesContext';

/** Keeps `tracking.lastFix` current while the calling screen is visible, in every tracking state. */
export function useLivePosition(): void {
  const { tracking } = useServices();
  useFocusEffect(useCallback(() => tracking.addPositionDisplay(), [tracking]));
}
