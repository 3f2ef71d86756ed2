import { RecordingError } from '@hiking/simulator';
import { readRecording } from '@hiking/simulator/node';

import { openStorage } from '../../src/storage/Storage';
import { FakeRandomSource } from '../fakes/FakeSystemServices';
import { openMemoryDatabase } from '../node/openMemoryDatabase';
import { formatReplaySummary } from './formatReplaySummary';
import { GpxDirectory } from './GpxDirectory';
import { parseReplayArguments, REPLAY_USAGE, type ReplayArguments } from './parseReplayArguments';
import { replayRecording } from './replayRecording';

type Output = Pick<Console, 'log' | 'error'>;

/** A file that fails is reported, and the remaining files are still replayed. */
async function replayFiles(options: ReplayArguments, output: Output): Promise<number> {
  const { files, configuration, outputDirectory, isJson } = options;
  const gpxDirectory = outputDirectory === null ? null : new GpxDirectory(outputDirectory);
  let exitStatus = 0;
  for (const file of files) {
    try {
      const events = readRecording(file);
      const storage = openStorage(await openMemoryDatabase(), new FakeRandomSource());
      const { footprints, snapshots } = replayRecording(storage, events, configuration);
      await gpxDirectory?.exportFootprints(storage, footprints);
      output.log(
        isJson
          ? JSON.stringify({ file, footprints, snapshots })
          : formatReplaySummary(file, footprints),
      );
    } catch (error) {
      output.error(error instanceof RecordingError ? error.message : `${file}: ${String(error)}`);
      exitStatus = 1;
    }
  }
  return exitStatus;
}

/** Returns the exit status. */
export async function runReplayCommand(args: string[], output: Output): Promise<number> {
  let options: ReplayArguments;
  try {
    options = parseReplayArguments(args);
  } catch (error) {
    output.error(`${String(error)}\n\n${REPLAY_USAGE}`);
    return 1;
  }
  if (!options.isHelp) return replayFiles(options, output);
  output.log(REPLAY_USAGE);
  return 0;
}
