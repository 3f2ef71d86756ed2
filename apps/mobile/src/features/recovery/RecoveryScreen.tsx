import type { ErrorBoundaryProps } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StandaloneScreen } from '../../ui/StandaloneScreen';
import { THEMES } from '../../ui/theme';
import { ThemeContext } from '../../ui/ThemeContext';

/** Replaces the root layout after a render error. The tracker runs outside React and continues. */
export const RecoveryScreen = observer(function RecoveryScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const { platform, settings } = useServices();
  const theme = THEMES[settings.values.theme];

  useEffect(() => platform.diagnostics.logError('renderScreen', error), [platform, error]);

  return (
    <ThemeContext value={theme}>
      <StandaloneScreen
        footer={<Button label="Try again" variant="primary" onPress={() => void retry()} />}
      >
        <EmptyState
          icon="warning-outline"
          title="This screen could not be shown"
          message="Recording is not affected, and your hikes are safe."
        />
      </StandaloneScreen>
    </ThemeContext>
  );
});
