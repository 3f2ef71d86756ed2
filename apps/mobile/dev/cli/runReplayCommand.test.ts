import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEFAULT_START, simulateScenario, simulateWalk } from '@hiking/simulator';

import { runReplayCommand } from './runReplayCommand';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeRecording(events, fileName = 'walk.jsonl') {
  const file = path.join(directory, fileName);
  const lines = events.filter(({ type }) => type !== 'tick').map((event) => JSON.stringify(event));
  writeFileSync(file, lines.join('\n'));
  return file;
}

async function runReplay(...args) {
  const lines = [];
  const errors = [];
  const exitStatus = await runReplayCommand(args, {
    log: (line) => lines.push(line),
    error: (line) => errors.push(line),
  });
  return { exitStatus, lines, errors };
}

async function replayToJson(events, ...args) {
  const { lines, errors } = await runReplay('--json', ...args, writeRecording(events));
  expect(errors).toEqual([]);
  return JSON.parse(lines[0]);
}

const SHORT_WALK = simulateWalk({ distanceM: 60 });

it('prints a readable summary by default', async () => {
  const { exitStatus, lines } = await runReplay(writeRecording(SHORT_WALK));

  expect(exitStatus).toBe(0);
  expect(lines[0]).toMatch(/walk\.jsonl\n +Footprint 2026-06-15\n.*peak +868 m\n.*points +2\n/s);
});

it('prints the stored footprint with its points as JSON', async () => {
  const { footprints } = await replayToJson(SHORT_WALK);

  const expectedPoint = { footprintId: footprints[0].id, mode: 'outdoor', segmentIndex: 0 };
  expect(footprints).toMatchObject([
    { date: '2026-06-15', points: [expectedPoint, expectedPoint] },
  ]);
});

it('counts the movement after the last point of a recording that ends mid-walk', async () => {
  const { footprints } = await replayToJson(simulateWalk({ distanceM: 70 }));

  expect(footprints[0].distanceM).toBeGreaterThan(65);
});

it.each([
  [12, [5000, 10_000, 12_000]],
  [10, [5000, 10_000]],
])(
  'takes a snapshot every 5 s and one at the end of %i s',
  async (durationS, expectedOffsetsMs) => {
    const { snapshots } = await replayToJson(simulateWalk({ distanceM: durationS, speedMps: 1 }));

    expect(snapshots.map(({ t }) => t - DEFAULT_START.t)).toEqual(expectedOffsetsMs);
  },
);

it('splits footprints at midnight in --time-zone, oldest first', async () => {
  const start = { t: Date.parse('2026-06-15T23:58:00+09:00') };
  const events = simulateWalk({ distanceM: 300, start });

  const { footprints } = await replayToJson(events, '--time-zone', 'Asia/Tokyo');

  expect(footprints.map(({ date }) => date)).toEqual(['2026-06-15', '2026-06-16']);
});

it('counts floors of --floor-height-m', async () => {
  const { events } = simulateScenario({
    legs: [
      { type: 'walk', distanceM: 60 },
      { type: 'stairs', climbM: 12, gpsCondition: 'indoors' },
      { type: 'walk', distanceM: 60, gpsCondition: 'indoors' },
    ],
  });

  const { snapshots } = await replayToJson(events, '--floor-height-m', '4');

  expect(snapshots.at(-1)).toMatchObject({ trackingState: 'indoor', floor: 3 });
});

it('records a file that has only location events', async () => {
  const events = simulateWalk({ distanceM: 300, hasBarometer: false, hasMotionActivity: false });

  const { footprints } = await replayToJson(events);

  expect(footprints).toMatchObject([{ usedBarometer: false, peakM: expect.closeTo(868) }]);
});

it('writes one GPX file per footprint, also for two recordings of one date', async () => {
  const outputDirectory = path.join(directory, 'gpx');
  const longWalkFile = writeRecording(simulateWalk({ distanceM: 120 }), 'long.jsonl');

  await runReplay('--output-directory', outputDirectory, writeRecording(SHORT_WALK), longWalkFile);

  const pointCounts = readdirSync(outputDirectory).map((name) => [
    name,
    readFileSync(path.join(outputDirectory, name), 'utf8').match(/<trkpt /g).length,
  ]);
  expect(Object.fromEntries(pointCounts)).toEqual({
    'footprint-2026-06-15.gpx': 2,
    'footprint-2026-06-15-2.gpx': 3,
  });
});

it('fails with the file name and line number of a malformed line', async () => {
  const file = writeRecording([SHORT_WALK[0], { type: 'pressure', t: 0 }]);

  expect(await runReplay(file)).toEqual({
    exitStatus: 1,
    lines: [],
    errors: [expect.stringContaining(`${file}:2: pressureHPa`)],
  });
});

it('replays the remaining files after a missing one', async () => {
  const result = await runReplay(path.join(directory, 'missing.jsonl'), writeRecording(SHORT_WALK));

  expect(result).toEqual({
    exitStatus: 1,
    lines: [expect.stringContaining('walk.jsonl')],
    errors: [expect.stringMatching(/missing\.jsonl: .*no such file/)],
  });
});

it.each([
  [['--time-zone', 'Mars/Olympus', 'walk.jsonl'], '--time-zone must be an IANA name'],
  [['--floor-height-m', '3,5', 'walk.jsonl'], '--floor-height-m must be a number'],
  [['--jsn', 'walk.jsonl'], "Unknown option '--jsn'"],
  [[], 'At least one FILE is required'],
])('rejects the arguments %j', async (args, expectedMessage) => {
  expect(await runReplay(...args)).toMatchObject({
    exitStatus: 1,
    errors: [expect.stringContaining(expectedMessage)],
  });
});
