import { parseArgs } from 'node:util';

import { DEFAULT_TRACKER_CONFIGURATION, FLOOR_HEIGHT_RANGE_M, isInRange } from '@hiking/tracker';
import { IANAZone } from 'luxon';

import type { ReplayConfiguration } from './replayRecording';

export const REPLAY_USAGE = `Usage: npm run --silent replay -- [OPTION...] FILE...

  --json                        print one JSON line per file
  --time-zone ZONE              IANA time zone of the local dates (default: ${DEFAULT_TRACKER_CONFIGURATION.timeZone})
  --floor-height-m N            height of one floor (default: ${DEFAULT_TRACKER_CONFIGURATION.floorHeightM})
  --output-directory DIRECTORY  write one GPX file per footprint
  --help                        print this text`;

export interface ReplayArguments {
  files: string[];
  configuration: ReplayConfiguration;
  outputDirectory: string | null;
  isJson: boolean;
  isHelp: boolean;
}

function parseFloorHeightM(text: string): number {
  const floorHeightM = Number(text);
  if (isInRange(floorHeightM, FLOOR_HEIGHT_RANGE_M)) return floorHeightM;
  const { min, max } = FLOOR_HEIGHT_RANGE_M;
  throw new RangeError(`--floor-height-m must be a number in [${min}, ${max}], got "${text}"`);
}

function parseTimeZone(text: string): string {
  if (IANAZone.isValidZone(text)) return text;
  throw new RangeError(`--time-zone must be an IANA name such as America/Denver, got "${text}"`);
}

export function parseReplayArguments(args: string[]): ReplayArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      json: { type: 'boolean', default: false },
      'time-zone': { type: 'string', default: DEFAULT_TRACKER_CONFIGURATION.timeZone },
      'floor-height-m': {
        type: 'string',
        default: `${DEFAULT_TRACKER_CONFIGURATION.floorHeightM}`,
      },
      'output-directory': { type: 'string' },
      help: { type: 'boolean', default: false },
    },
  });
  if (positionals.length === 0 && !values.help) throw new Error('At least one FILE is required');
  return {
    files: positionals,
    configuration: {
      timeZone: parseTimeZone(values['time-zone']),
      floorHeightM: parseFloorHeightM(values['floor-height-m']),
    },
    outputDirectory: values['output-directory'] ?? null,
    isJson: values.json,
    isHelp: values.help,
  };
}
