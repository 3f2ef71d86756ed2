import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../../ServicesContext';
import { useRunAction } from '../../../ui/useRunAction';
import { decodeFileParameter } from '../import/openedFile';

/** Starts the import of a file from "Open with". The Routes screen shows its progress. */
export function OpenedFileScreen(): ReactElement {
  const { file } = useLocalSearchParams<{ file?: string }>();
  const { gpxImport } = useServices();
  const runAction = useRunAction();

  useEffect(() => {
    if (!file) return;
    runAction(
      () => gpxImport.importOpenedFile(decodeFileParameter(file)),
      'Could not open the file.',
    );
  }, [file, gpxImport, runAction]);

  return <Redirect href="/routes" />;
}
