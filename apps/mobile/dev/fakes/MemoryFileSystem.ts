import type {
  FileReadHandle,
  FileSystem,
  FileWriteHandle,
} from '../../src/platform/files/FileSystem';

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export class MemoryFileSystem implements FileSystem {
  readonly dataDirectoryUri = 'file:///data';
  readonly cacheDirectoryUri = 'file:///cache';
  /** Each write reduces it. Set it low to simulate a full disk. */
  availableBytes = 8e9;

  private readonly chunksByFileUri = new Map<string, Uint8Array[]>();
  private readonly directoryUris = new Set([
    'file://',
    this.dataDirectoryUri,
    this.cacheDirectoryUri,
  ]);

  listFileUris(): string[] {
    return [...this.chunksByFileUri.keys()];
  }

  exists(uri: string): boolean {
    return this.chunksByFileUri.has(uri) || this.directoryUris.has(uri);
  }

  createDirectory(uri: string): void {
    if (this.directoryUris.has(uri)) return;
    this.directoryUris.add(uri);
    this.createDirectory(getParentUri(uri));
  }

  listDirectory(uri: string): string[] {
    return this.listEntryUris()
      .filter((entryUri) => getParentUri(entryUri) === uri)
      .map((entryUri) => decodeURIComponent(entryUri.slice(uri.length + 1)));
  }

  deleteEntry(uri: string): void {
    if (this.chunksByFileUri.delete(uri) || !this.directoryUris.delete(uri)) return;
    for (const entryUri of this.listEntryUris()) {
      if (getParentUri(entryUri) === uri) this.deleteEntry(entryUri);
    }
  }

  moveFile(sourceUri: string, destinationUri: string): void {
    this.createFile(destinationUri, this.getChunks(sourceUri));
    this.chunksByFileUri.delete(sourceUri);
  }

  openForReading(uri: string): FileReadHandle {
    const bytes = concatenateChunks(this.getChunks(uri));
    return {
      sizeBytes: bytes.length,
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
      close: () => undefined,
    };
  }

  openForWriting(uri: string): FileWriteHandle {
    const chunks: Uint8Array[] = [];
    this.createFile(uri, chunks);
    return {
      writeBytes: (bytes): void => {
        const chunk = new Uint8Array(bytes.subarray(0, this.availableBytes));
        chunks.push(chunk);
        this.availableBytes -= chunk.length;
        if (chunk.length < bytes.length) throw new Error('ENOSPC: no space left on device');
      },
      close: () => undefined,
    };
  }

  getAvailableBytes(): number {
    return this.availableBytes;
  }

  private listEntryUris(): string[] {
    return [...this.directoryUris, ...this.chunksByFileUri.keys()];
  }

  private createFile(uri: string, chunks: Uint8Array[]): void {
    if (!this.directoryUris.has(getParentUri(uri)))
      throw new Error(`ENOENT: no directory for ${uri}`);
    this.chunksByFileUri.set(uri, chunks);
  }

  private getChunks(uri: string): Uint8Array[] {
    const chunks = this.chunksByFileUri.get(uri);
    if (!chunks) throw new Error(`ENOENT: no file at ${uri}`);
    return chunks;
  }
}
