export { offsetPosition } from './offsetPosition';
export { Random } from './Random';
export { insertTicks } from './recordings/insertTicks';
export { parseRecording, RecordingError } from './recordings/parseRecording';
export type { RecordingEvent } from './recordings/RecordingEvent';
export { createHikeScenario, type Terrain, TERRAINS } from './scenarios/createHikeScenario';
export { createPathScenario } from './scenarios/createPathScenario';
export { generateTruth, type TruthSample, type TruthTotals } from './scenarios/generateTruth';
export { DEFAULT_START } from './scenarios/Scenario';
export type { Leg, PathPoint, Scenario, ScenarioStart } from './scenarios/Scenario';
export { PHONE_LATENCY, SensorModel, type SensorOptions } from './sensors/SensorModel';
export { drawRealisticNoise, type SensorNoise } from './sensors/SensorNoise';
export {
  generateEvents,
  simulateScenario,
  simulateWalk,
  type Simulation,
} from './simulateScenario';
