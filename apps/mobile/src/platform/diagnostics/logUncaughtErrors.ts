import type { DiagnosticsLog } from './DiagnosticsLog';

/** Also reports them as non-fatal: a crash in one button's handler would end the recording. */
export function logUncaughtErrors(diagnostics: DiagnosticsLog): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => {
    diagnostics.logError('runCallback', error);
    defaultHandler(error, false);
  });
}
