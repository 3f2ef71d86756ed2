import { reaction } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import type { NavigationStore } from './NavigationStore';

const NOTIFICATION_ID = 'off-route';

/** Notifies each time the hiker leaves the followed route, and withdraws that on the return. */
export function connectOffRouteAlert(
  { platform, settings }: Pick<CoreServices, 'platform' | 'settings'>,
  navigation: NavigationStore,
): void {
  const { diagnostics, notifier } = platform;

  function updateNotification(isOffRoute: boolean): Promise<void> {
    if (!isOffRoute) return notifier.cancelNotification(NOTIFICATION_ID);
    const distance = settings.formatter.formatDistance(navigation.guidance?.offsetM ?? null);
    return notifier.showNotification({
      id: NOTIFICATION_ID,
      title: 'Off route',
      body: `You are ${distance} from the route. The Compass points back to it.`,
    });
  }

  reaction(
    () => navigation.guidance?.phase === 'offRoute',
    (isOffRoute) => {
      updateNotification(isOffRoute).catch((error: unknown) =>
        diagnostics.logError('offRouteAlert', error),
      );
    },
  );
}
