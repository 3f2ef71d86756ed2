import type { FileSystem } from '../files/FileSystem';
import { readFile } from '../files/readFile';
import { writeFileAtomically } from '../files/writeFileAtomically';
import type { Clock } from '../system/SystemServices';

export const MAX_LOG_ENTRY_COUNT = 300;
const MAX_MESSAGE_LENGTH = 300;

/** The parts of an error message that can contain a name or a coordinate. */
const PRIVATE_TEXT_PATTERNS = [
  /["'`“‘].*["'`”’]/g, // quoted values
  /\S*\/\S*/g, // URLs and paths
  /-?\d+[.,]\d+/g, // decimal numbers
];

function redactPrivateText(text: string): string {
  return PRIVATE_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text.replace(/\s+/g, ' '),
  );
}

/** A bounded log of errors and state transitions. It is a file, so it works without a database. */
export class DiagnosticsLog {
  private readonly fileUri: string;
  private lastMessage: string | null = null;
  private unwrittenEntries: string[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly clock: Clock,
  ) {
    this.fileUri = `${fileSystem.dataDirectoryUri}/diagnostics.log`;
  }

  /** `message` must contain no user data. A repetition of the previous message is skipped. */
  logEvent(message: string): void {
    if (message === this.lastMessage) return;
    this.lastMessage = message;
    const entry = `${new Date(this.clock.getNowMs()).toISOString()} ${message}`;
    this.unwrittenEntries = [...this.unwrittenEntries, entry].slice(-MAX_LOG_ENTRY_COUNT);
    try {
      const bytes = new TextEncoder().encode(this.readEntries().join('\n'));
      writeFileAtomically(this.fileSystem, this.fileUri, bytes);
      this.unwrittenEntries = [];
    } catch {
      // Logging must not throw. The entries stay in memory until a write succeeds.
    }
  }

  /** `operation` is a constant, such as `saveTrack`. The error's message is redacted. */
  logError(operation: string, error: unknown): void {
    const description = redactPrivateText(String(error)).slice(0, MAX_MESSAGE_LENGTH);
    this.logEvent(`${operation} failed: ${description}`);
  }

  readEntries(): string[] {
    const writtenEntries = this.fileSystem.exists(this.fileUri)
      ? new TextDecoder().decode(readFile(this.fileSystem, this.fileUri)).split('\n')
      : [];
    return [...writtenEntries, ...this.unwrittenEntries].slice(-MAX_LOG_ENTRY_COUNT);
  }

  clearEntries(): void {
    this.lastMessage = null;
    this.unwrittenEntries = [];
    this.fileSystem.deleteEntry(this.fileUri);
  }
}
