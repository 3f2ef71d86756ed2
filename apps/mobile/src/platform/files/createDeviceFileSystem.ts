import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReadHandle, FileSystem, FileWriteHandle } from './FileSystem';

function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, '');
}

function createDirectory(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

function listDirectory(uri: string): string[] {
  const directory = new Directory(uri);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function deleteEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }
}

function openForReading(uri: string): FileReadHandle {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    sizeBytes: handle.size ?? 0,
    readBytes: (offset, length): Uint8Array => {
      handle.offset = offset;
      return handle.readBytesSync(length);
    },
    close: () => handle.close(),
  };
}

function openForWriting(uri: string): FileWriteHandle {
  const file = new File(uri);
  // iOS cannot open a handle on a missing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) => handle.writeBytesSync(bytes),
    close: () => handle.close(),
  };
}

export function createDeviceFileSystem(): FileSystem {
  const dataDirectoryUri = getDirectoryUri(new Directory(Paths.document, 'data'));
  createDirectory(dataDirectoryUri);
  return {
    dataDirectoryUri,
    cacheDirectoryUri: getDirectoryUri(Paths.cache),
    exists: (uri) => Paths.info(uri).exists,
    createDirectory,
    listDirectory,
    deleteEntry,
    moveFile: (sourceUri, destinationUri) =>
      new File(sourceUri).moveSync(new File(destinationUri), { overwrite: true }),
    openForReading,
    openForWriting,
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
