import { generateTruth, SensorModel } from '@hiking/simulator';

import { launchFileBackedApp } from '../../../dev/node/launchFileBackedApp';
import { countWrites, readInput, reportStart, sendMessage } from '../childRuntime';
import { LONG_WALK } from '../scenarios';

export interface WalkInput {
  directory: string;
  startMs: number;
  /** The process kills itself after this many statements inside transactions. */
  killAtWriteCount?: number;
}

export interface WalkMessage {
  /** The process is about to deliver the events of this time. */
  nowMs: number;
  /** The time of the newest committed point. */
  lastPointT?: number;
}

/** Continues `LONG_WALK` until the process is killed. */
async function recordWalk({ directory, startMs, killAtWriteCount }: WalkInput) {
  const { platform, services } = await launchFileBackedApp(directory, (platform) => {
    countWrites(platform, killAtWriteCount);
    platform.clock.nowMs = startMs;
  });
  const { sensorSource } = platform;
  const sensors = new SensorModel();

  for (const sample of generateTruth(LONG_WALK)) {
    if (sample.t < startMs) continue;
    sendMessage<WalkMessage>({
      nowMs: sample.t,
      lastPointT: services.tracking.todayPoints.at(-1)?.t,
    });
    if (sample.t === startMs) reportStart();
    sensorSource.emitEvents(sensors.sampleSensors(sample, sensorSource.samplingMode));
  }
}

void recordWalk(readInput());
