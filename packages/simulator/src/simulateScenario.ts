import type { SensorEvent } from '@hiking/tracker';

import { generateTruth, type TruthSample, type TruthTotals } from './scenarios/generateTruth';
import type { Scenario, TravelLeg } from './scenarios/Scenario';
import { SensorModel, type SensorOptions } from './sensors/SensorModel';

interface Simulation {
  events: SensorEvent[];
  /** One sample per second. */
  truth: TruthSample[];
  totals: TruthTotals;
}

/** Lazily yields the events of a phone whose sensors are always on. */
export function* generateEvents(
  scenario: Scenario,
  options?: SensorOptions,
): Generator<SensorEvent, void> {
  const sensors = new SensorModel(options);
  for (const sample of generateTruth(scenario)) yield* sensors.sampleSensors(sample);
}

/** Holds the whole scenario in memory. Use `generateEvents` for one that lasts days. */
export function simulateScenario(scenario: Scenario, options?: SensorOptions): Simulation {
  const truth = [...generateTruth(scenario)];
  const lastSample = truth.at(-1);
  if (!lastSample) throw new RangeError('scenario.legs must last longer than 0 s');
  const sensors = new SensorModel(options);
  const events = truth.flatMap((sample) => sensors.sampleSensors(sample));
  return { events, truth, totals: lastSample.totals };
}

/** Returns the events of one straight walk. */
export function simulateWalk(
  options: Omit<TravelLeg, 'type'> & Pick<Scenario, 'start'> & SensorOptions,
): SensorEvent[] {
  return [
    ...generateEvents({ start: options.start, legs: [{ ...options, type: 'walk' }] }, options),
  ];
}
