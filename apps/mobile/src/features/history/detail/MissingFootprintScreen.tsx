import type { ReactElement } from 'react';

import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';

export function MissingFootprintScreen(): ReactElement {
  return (
    <Screen title="Footprint">
      <EmptyState
        icon="footsteps-outline"
        title="This footprint is not on this phone"
        message="Go back to see your other footprints."
      />
    </Screen>
  );
}
