import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type {
  FileReadHandle,
  FileSystem,
  FileWriteHandle,
} from '../../src/platform/files/FileSystem';

export function openFileForReading(filePath: string): FileReadHandle {
  const descriptor = fs.openSync(filePath, 'r');
  return {
    sizeBytes: fs.fstatSync(descriptor).size,
    readBytes: (offset, length): Uint8Array => {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openFileForWriting(filePath: string): FileWriteHandle {
  const descriptor = fs.openSync(filePath, 'w');
  return {
    writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
    close: () => fs.closeSync(descriptor),
  };
}

function createDirectory(uri: string): void {
  fs.mkdirSync(fileURLToPath(uri), { recursive: true });
}

function exists(uri: string): boolean {
  return fs.existsSync(fileURLToPath(uri));
}

/** Keeps real files in the subdirectories `data` and `cache` of `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const dataDirectoryUri = pathToFileURL(path.join(rootDirectory, 'data')).href;
  const cacheDirectoryUri = pathToFileURL(path.join(rootDirectory, 'cache')).href;
  createDirectory(dataDirectoryUri);
  createDirectory(cacheDirectoryUri);
  return {
    dataDirectoryUri,
    cacheDirectoryUri,
    exists,
    createDirectory,
    listDirectory: (uri) => (exists(uri) ? fs.readdirSync(fileURLToPath(uri)) : []),
    deleteEntry: (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    moveFile: (sourceUri, destinationUri) =>
      fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
    openForReading: (uri) => openFileForReading(fileURLToPath(uri)),
    openForWriting: (uri) => openFileForWriting(fileURLToPath(uri)),
    getAvailableBytes: (): number => {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
