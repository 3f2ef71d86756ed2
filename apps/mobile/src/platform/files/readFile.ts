import type { FileSystem } from './FileSystem';

export function readFile(fileSystem: FileSystem, uri: string): Uint8Array {
  const handle = fileSystem.openForReading(uri);
  try {
    return handle.readBytes(0, handle.sizeBytes);
  } finally {
    handle.close();
  }
}
