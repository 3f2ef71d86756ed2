export interface FileReadHandle {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriteHandle {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Synchronous file access by percent-encoded URI. Directory URIs have no trailing slash. */
export interface FileSystem {
  /** Persistent and excluded from cloud backups. The path can change between launches. */
  readonly dataDirectoryUri: string;
  /** The operating system may delete its content. */
  readonly cacheDirectoryUri: string;
  exists(uri: string): boolean;
  /** Creates missing parent directories too. An existing directory is not an error. */
  createDirectory(uri: string): void;
  /** Returns entry names, or no names when the directory does not exist. */
  listDirectory(uri: string): string[];
  /** Deletes a file, or a directory with its content. A missing entry is not an error. */
  deleteEntry(uri: string): void;
  /** Replaces an existing file at `destinationUri`. */
  moveFile(sourceUri: string, destinationUri: string): void;
  openForReading(uri: string): FileReadHandle;
  /** Creates or truncates the file. Its directory must exist. */
  openForWriting(uri: string): FileWriteHandle;
  getAvailableBytes(): number;
}
