import { generateGpxChunks, type GpxDocument } from '@hiking/gpx';

import { AtomicFileWriter } from '../../platform/files/AtomicFileWriter';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { FileType } from '../../platform/system/SystemServices';

/** With the identifier `public.xml`, iOS would append `.xml` to the file name. */
const GPX_FILE_TYPE: FileType = { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };

/** Writes `document` to the cache and opens the share sheet. A failed write shares nothing. */
export async function shareGpxFile(
  { fileSystem, random, sharing }: Pick<PlatformServices, 'fileSystem' | 'random' | 'sharing'>,
  fileName: string,
  document: GpxDocument,
): Promise<void> {
  // The receiving app may read the file much later, so a newer export must not replace it.
  const directoryUri = `${fileSystem.cacheDirectoryUri}/exports/${random.createUuid()}`;
  const uri = `${directoryUri}/${encodeURIComponent(fileName)}`;
  const encoder = new TextEncoder();
  const writer = new AtomicFileWriter(fileSystem, uri);
  try {
    for (const chunk of generateGpxChunks(document)) writer.writeBytes(encoder.encode(chunk));
    writer.commit();
  } finally {
    writer.dispose();
  }
  await sharing.shareFile(uri, GPX_FILE_TYPE);
}
