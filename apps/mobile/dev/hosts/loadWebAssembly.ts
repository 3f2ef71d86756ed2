import type initializeCanvasKit from 'canvaskit-wasm';
import type { InitSqlJsStatic, SqlJsStatic } from 'sql.js';

// The vendor scripts define these globals.
declare const CanvasKitInit: typeof initializeCanvasKit;
declare const initSqlJs: InitSqlJsStatic;

/** `npm run dev` copies the files to public/vendor. */
function getVendorUrl(fileName: string): string {
  return `/vendor/${fileName}`;
}

function loadVendorScript(fileName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = getVendorUrl(fileName);
    script.onload = resolve;
    script.onerror = (): void => reject(new Error(`Failed to load ${script.src}`));
    document.head.append(script);
  });
}

export async function loadCanvasKit(): Promise<void> {
  await loadVendorScript('canvaskit.js');
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: getVendorUrl }) });
}

export async function loadSqlJs(): Promise<SqlJsStatic> {
  await loadVendorScript('sql-wasm.js');
  return initSqlJs({ locateFile: getVendorUrl });
}
