import type { DiagnosticsLog } from '../../platform/diagnostics/DiagnosticsLog';
import { describeError } from '../../ui/describeError';
import { ArchiveError } from './ArchiveError';
import { describeArchiveError } from './describeArchiveError';

const FAILURE_MESSAGES = {
  createBackup: 'The backup could not be saved.',
  restoreBackup: 'The backup could not be read or saved.',
};

/** Logs `error`, and returns the message for the user. */
export function reportFailure(
  diagnostics: DiagnosticsLog,
  operation: keyof typeof FAILURE_MESSAGES,
  error: unknown,
): string {
  if (error instanceof ArchiveError) {
    // The message can quote the archive's content, so only the code is logged.
    diagnostics.logError(operation, error.code);
    return describeArchiveError(error);
  }
  diagnostics.logError(operation, error);
  return describeError(error, FAILURE_MESSAGES[operation]);
}
