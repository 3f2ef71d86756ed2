import { untracked } from 'mobx';

import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Returns `getValue()`. The calling observer reacts to its changes only while the screen is visible:
 * a tab stays mounted, and would otherwise render on every fix with the phone in a pocket.
 */
export function useObservedWhileVisible<Value>(getValue: () => Value): Value {
  return useIsScreenVisible() ? getValue() : untracked(getValue);
}
