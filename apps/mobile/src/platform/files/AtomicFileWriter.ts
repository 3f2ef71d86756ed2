import type { FileSystem, FileWriteHandle } from './FileSystem';

/** Writes to a temporary name, so that `uri` never holds a truncated file. */
export class AtomicFileWriter {
  private readonly temporaryUri: string;
  private readonly handle: FileWriteHandle;
  private isOpen = true;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly uri: string,
  ) {
    this.temporaryUri = `${uri}.tmp`;
    fileSystem.createDirectory(uri.slice(0, uri.lastIndexOf('/')));
    this.handle = fileSystem.openForWriting(this.temporaryUri);
  }

  writeBytes(bytes: Uint8Array): void {
    this.handle.writeBytes(bytes);
  }

  commit(): void {
    this.closeHandle();
    this.fileSystem.moveFile(this.temporaryUri, this.uri);
  }

  /** Deletes what was not committed. Call it in a `finally` block. */
  dispose(): void {
    this.closeHandle();
    this.fileSystem.deleteEntry(this.temporaryUri);
  }

  private closeHandle(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.handle.close();
  }
}
