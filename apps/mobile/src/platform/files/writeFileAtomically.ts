import { AtomicFileWriter } from './AtomicFileWriter';
import type { FileSystem } from './FileSystem';

/** Creates missing directories. On an error, `uri` keeps its previous content. */
export function writeFileAtomically(fileSystem: FileSystem, uri: string, bytes: Uint8Array): void {
  const writer = new AtomicFileWriter(fileSystem, uri);
  try {
    writer.writeBytes(bytes);
    writer.commit();
  } finally {
    writer.dispose();
  }
}
