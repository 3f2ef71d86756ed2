import { Recorder } from '../../src/features/tracking/Recorder';
import type { Storage } from '../../src/storage/Storage';

/** The app's recorder, without stores. It throws on a failed commit, where the app would retry. */
export function createStrictRecorder(storage: Storage): Recorder {
  return new Recorder(storage, {
    onCommit: () => undefined,
    onCommitError: (error): never => {
      throw error;
    },
  });
}
