import * as v from 'valibot';

import type { TileUrls } from '../../src/platform/maps/TileServices';
import { SCENARIO_NAMES } from '../simulation/previewScenarios';

export const PLAYBACK_SPEEDS = [0, 1, 10, 60, 600] as const;

const SwitchSchema = v.pipe(
  v.optional(v.picklist(['on', 'off']), 'on'),
  v.transform((value) => value === 'on'),
);

const UrlSchema = v.optional(v.pipe(v.string(), v.url()));

const LaunchOptionsSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES), 'hike'),
  speed: v.pipe(v.optional(v.string(), '10'), v.toNumber(), v.picklist(PLAYBACK_SPEEDS)),
  theme: v.optional(v.picklist(['dark', 'light', 'night']), 'dark'),
  units: v.optional(v.picklist(['metric', 'imperial']), 'metric'),
  location: v.optional(v.picklist(['always', 'whenInUse', 'denied']), 'always'),
  motion: v.optional(v.picklist(['granted', 'denied']), 'granted'),
  barometer: SwitchSchema,
  network: SwitchSchema,
  relayUrl: UrlSchema,
  vectorTileUrl: UrlSchema,
  elevationTileUrl: UrlSchema,
  glyphUrl: UrlSchema,
});

type LaunchParameters = v.InferOutput<typeof LaunchOptionsSchema>;

export interface LaunchOptions extends LaunchParameters {
  tileUrls: TileUrls | null;
}

function getTileUrls(parameters: LaunchParameters): TileUrls | null {
  const { vectorTileUrl: vector, elevationTileUrl: elevation, glyphUrl: glyphs } = parameters;
  if (vector && elevation && glyphs) return { vector, elevation, glyphs };
  if (!vector && !elevation && !glyphs) return null;
  throw new Error('Map tiles need all of the vector tile, elevation tile and glyph URLs');
}

/** Parses the query parameters of the preview's URL. Unknown ones belong to the app's routes. */
export function parseLaunchOptions(parameters: Record<string, string>): LaunchOptions {
  const result = v.safeParse(LaunchOptionsSchema, parameters);
  if (!result.success) throw new Error(`Invalid launch parameter\n${v.summarize(result.issues)}`);
  return { ...result.output, tileUrls: getTileUrls(result.output) };
}
