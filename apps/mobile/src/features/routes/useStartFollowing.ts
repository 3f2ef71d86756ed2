import { router } from 'expo-router';

import { useServices } from '../../ServicesContext';
import { useRunAction } from '../../ui/useRunAction';
import { describeAlertProblem } from './describeAlertProblem';

/** Returns a function that runs `followRoute`, opens the Map and asks to allow the alerts. */
export function useStartFollowing(): (followRoute: () => void) => void {
  const services = useServices();
  const { compass, platform, toasts } = services;
  const runAction = useRunAction();
  return (followRoute) =>
    runAction(async () => {
      followRoute();
      compass.clearTarget();
      router.dismissTo('/map');
      const canNotify = await platform.notifier.requestPermission();
      const problem = canNotify
        ? describeAlertProblem(services)
        : 'Allow notifications to get off-route alerts.';
      if (problem) toasts.showToast(problem);
    }, 'Could not follow the route.');
}
