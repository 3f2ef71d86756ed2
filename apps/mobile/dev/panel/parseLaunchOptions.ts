import * as v from 'valibot';

import { SCENARIO_NAMES } from '../simulation/previewScenarios';

export const PLAYBACK_SPEEDS = [0, 1, 10, 60, 600] as const;

const SwitchSchema = v.pipe(
  v.optional(v.picklist(['on', 'off']), 'on'),
  v.transform((value) => value === 'on'),
);

const LaunchOptionsSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES), 'hike'),
  speed: v.pipe(v.optional(v.string(), '10'), v.toNumber(), v.picklist(PLAYBACK_SPEEDS)),
  theme: v.optional(v.picklist(['dark', 'light', 'night']), 'dark'),
  units: v.optional(v.picklist(['metric', 'imperial']), 'metric'),
  location: v.optional(v.picklist(['always', 'whenInUse', 'denied']), 'always'),
  motion: v.optional(v.picklist(['granted', 'denied']), 'granted'),
  barometer: SwitchSchema,
  network: SwitchSchema,
});

export type LaunchOptions = v.InferOutput<typeof LaunchOptionsSchema>;

/** Parses the query parameters of the preview's URL. Unknown ones belong to the app's routes. */
export function parseLaunchOptions(parameters: Record<string, string>): LaunchOptions {
  const result = v.safeParse(LaunchOptionsSchema, parameters);
  if (!result.success) throw new Error(`Invalid URL parameter\n${v.summarize(result.issues)}`);
  return result.output;
}
