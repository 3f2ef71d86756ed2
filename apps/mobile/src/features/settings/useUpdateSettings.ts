import { useServices } from '../../ServicesContext';
import type { Settings } from '../../storage/Settings';
import { useRunAction } from '../../ui/useRunAction';

/** Returns a function that saves settings and shows a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const runAction = useRunAction();
  return (changes) =>
    runAction(() => settings.updateSettings(changes), 'Could not save the setting.');
}
