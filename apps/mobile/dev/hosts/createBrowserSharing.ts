import type { FileSystem } from '../../src/platform/files/FileSystem';
import { readFile } from '../../src/platform/files/readFile';
import type { Sharing } from '../../src/platform/system/SystemServices';

function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

/** A shared file is downloaded, and shared text is copied to the clipboard. */
export function createBrowserSharing(fileSystem: FileSystem): Sharing {
  return {
    shareFile: async (uri, { mimeType }): Promise<void> => {
      const blob = new Blob([readFile(fileSystem, uri).slice()], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
      URL.revokeObjectURL(link.href);
    },
    shareText: copyText,
    copyText,
  };
}
