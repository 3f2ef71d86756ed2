import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function UnknownLinkScreen(): ReactElement {
  return (
    <Screen title="Unknown link">
      <EmptyState
        icon="link-outline"
        title="This link could not be opened"
        message="It may be incomplete. Ask for it again."
      />
    </Screen>
  );
}
