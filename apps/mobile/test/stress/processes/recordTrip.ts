import { setImmediate } from 'node:timers/promises';

import { generateTruth } from '@hiking/simulator';
import clamp from 'lodash/clamp';

import { launchFileBackedApp } from '../../../dev/node/launchFileBackedApp';
import { SimulatedSensorSource } from '../../../dev/simulation/SimulatedSensorSource';
import { SimulatedTeam } from '../../../dev/simulation/SimulatedTeam';
import type { AppServices } from '../../../src/AppServices';
import type { SensorSourceEvent } from '../../../src/platform/sensors/SensorSource';
import { killProcess, measureLiveBytes, readInput, sendMessage } from '../childRuntime';
import { createTripScenario, getTripTime, HOUR_MS } from '../scenarios';

export interface TripInput {
  directory: string;
  startMs: number;
  /** The process kills itself at this simulated time. */
  endMs: number;
  roomCode: string;
  displayName: string;
}

/** Sent once per simulated hour. */
export type TripMessage = ReturnType<typeof createMessage>;

const TIME_ZONE_CHANGE_MS = getTripTime(2, 2);
const STORM_START_TIMES = [getTripTime(0, 14), getTripTime(2, 14)];
const STORM_DURATION_MS = 4 * HOUR_MS;
const STORM_FALL_HPA = 10;

function computePressureFallHPa(t: number) {
  return STORM_START_TIMES.reduce(
    (fallHPa, startMs) => fallHPa + STORM_FALL_HPA * clamp((t - startMs) / STORM_DURATION_MS, 0, 1),
    0,
  );
}

class StormSensorSource extends SimulatedSensorSource {
  override emitEvents(events: Iterable<SensorSourceEvent>) {
    super.emitEvents(
      Array.from(events, (event) =>
        event.type === 'pressure'
          ? { ...event, pressureHPa: event.pressureHPa - computePressureFallHPa(event.t) }
          : event,
      ),
    );
  }
}

function createMessage({ stormAlert, team, time }: AppServices) {
  return {
    nowMs: time.nowMs,
    liveBytes: measureLiveBytes(),
    hasStormWarning: stormAlert.warning !== null,
    members: team.session!.roster.members,
  };
}

async function recordTrip({ directory, startMs, endMs, roomCode, displayName }: TripInput) {
  const scenario = createTripScenario();
  const team = new SimulatedTeam();
  let sensorSource!: StormSensorSource;
  const { platform, services } = await launchFileBackedApp(directory, (platform) => {
    const { clock, deviceAccess, deviceState } = platform;
    deviceState.updateState({ isForeground: false });
    sensorSource = new StormSensorSource(clock, deviceAccess, deviceState);
    // The simulated weather is relative to the first sample, so each process starts from the same.
    sensorSource.start(() => {});
    sensorSource.emitSample(generateTruth(scenario).next().value!);
    sensorSource.stop();
    Object.assign(platform, { sensorSource, teamRelay: team.createRelay(null, deviceState) });
    clock.nowMs = startMs;
  });
  team.followUser(services);
  services.settings.updateSettings({ isStormAlertEnabled: true });
  services.team.joinRoom(roomCode, displayName);

  for (const sample of generateTruth(scenario)) {
    if (sample.t === TIME_ZONE_CHANGE_MS) platform.clock.timeZone = 'Europe/London';
    if (sample.t < startMs) continue;
    if (sample.t >= endMs) killProcess();
    platform.clock.nowMs = sample.t;
    sensorSource.emitSample(sample);
    if (sample.t % HOUR_MS === 0) {
      // Lets the promises of notifications settle, as the phone's event loop does.
      await setImmediate();
      sendMessage(createMessage(services));
    }
  }
}

void recordTrip(readInput());
