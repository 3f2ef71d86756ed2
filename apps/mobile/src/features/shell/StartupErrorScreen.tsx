import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DATABASE_FILE_NAME } from '../../platform/database/SqlDatabase';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { StorageFailure } from '../../storage/StorageFailure';
import { Button } from '../../ui/Button';
import { describeError, STORAGE_FAILURE_ADVICE } from '../../ui/describeError';
import { EmptyState } from '../../ui/EmptyState';
import { StandaloneScreen } from '../../ui/StandaloneScreen';
import { Text } from '../../ui/Text';

interface StartupErrorScreenProps {
  failure: StorageFailure;
  platform: PlatformServices;
}

/** Replaces the app, including the router's `SafeAreaProvider`, when the database fails to open. */
export function StartupErrorScreen({ failure, platform }: StartupErrorScreenProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function shareDatabase(): void {
    const uri = `${platform.fileSystem.dataDirectoryUri}/${DATABASE_FILE_NAME}`;
    platform.sharing
      .shareFile(uri, { mimeType: 'application/vnd.sqlite3', uti: 'public.database' })
      .catch((error: unknown) =>
        setErrorMessage(describeError(error, 'Could not share the file.')),
      );
  }

  return (
    <SafeAreaProvider>
      <StandaloneScreen
        footer={
          <Button label="Save a copy of the file" icon="share-outline" onPress={shareDatabase} />
        }
      >
        <EmptyState
          icon="warning-outline"
          title="Your hikes could not be opened"
          message={`${STORAGE_FAILURE_ADVICE[failure]} Nothing was changed or deleted, and nothing is being recorded.`}
        >
          {failure === 'corrupt' && (
            <Text variant="callout" color="secondaryText" isCentered>
              Save a copy of the file first. Then reinstall the app and restore your latest backup.
            </Text>
          )}
          {errorMessage !== null && (
            <Text role="alert" variant="callout" color="danger" isCentered>
              {errorMessage}
            </Text>
          )}
        </EmptyState>
      </StandaloneScreen>
    </SafeAreaProvider>
  );
}
