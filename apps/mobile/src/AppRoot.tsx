import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppServices } from './AppServices';
import { ServicesContext } from './ServicesContext';

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
