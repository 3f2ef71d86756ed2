import { useCallback } from 'react';

import { useServices } from '../ServicesContext';
import { describeError } from './describeError';
import { UserFacingError } from './UserFacingError';

type RunAction = (action: () => unknown, failureMessage: string) => void;

/** Returns a function that runs a user's action, and shows and logs its failure. */
export function useRunAction(): RunAction {
  const { platform, toasts } = useServices();
  return useCallback(
    (action, failureMessage) => {
      async function runAndReport(): Promise<void> {
        try {
          await action();
        } catch (error) {
          if (!(error instanceof UserFacingError))
            platform.diagnostics.logError('userAction', error);
          toasts.showToast(describeError(error, failureMessage));
        }
      }
      void runAndReport();
    },
    [platform, toasts],
  );
}
