import { readFileSync } from 'node:fs';

import { parseRecording } from '../recordings/parseRecording';
import type { RecordingEvent } from '../recordings/RecordingEvent';

export function readRecording(filePath: string): RecordingEvent[] {
  return parseRecording(readFileSync(filePath), filePath);
}
