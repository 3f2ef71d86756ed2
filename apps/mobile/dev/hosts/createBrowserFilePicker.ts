import type { FileSystem } from '../../src/platform/files/FileSystem';
import { writeFileAtomically } from '../../src/platform/files/writeFileAtomically';
import type { FilePicker, PickedFile } from '../../src/platform/system/SystemServices';

function openFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Like the phone's picker, it copies the chosen file to the cache directory. */
export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    pickFile: async (): Promise<PickedFile | null> => {
      const file = await openFileDialog();
      if (!file) return null;
      const uri = `${fileSystem.cacheDirectoryUri}/picked/${encodeURIComponent(file.name)}`;
      writeFileAtomically(fileSystem, uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name };
    },
  };
}
