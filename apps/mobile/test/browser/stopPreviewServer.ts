/** Jest's global teardown. */
export default function stopPreviewServer() {
  globalThis.previewServer?.kill();
}
