import fs from 'node:fs';
import path from 'node:path';

import { generateTruth, type TruthTotals } from '@hiking/simulator';

import { launchFileBackedApp } from '../../dev/node/launchFileBackedApp';
import { readUserData } from '../backup/backupActions';
import { ChildProgram } from './ChildProgram';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { listFilesWithPositions, readAllFiles } from './listFilesWithPositions';
import type { TripInput, TripMessage } from './processes/recordTrip';
import { createTripScenario, DAY_MS, getTripTime } from './scenarios';

const ROOM = { roomCode: 'KXM742', displayName: 'Annemarie' };
const RELAUNCH_DELAY_MS = 30_000;
/** In the first climb, in the first storm, in the last hike, and in the last night. */
const KILL_TIMES = [
  getTripTime(0, 1.5),
  getTripTime(0, 15.5),
  getTripTime(4, 2.5),
  getTripTime(4, 14),
];

const rootDirectory = createTemporaryDirectory();
const directory = path.join(rootDirectory, 'phone');

const expectedDays = computeExpectedDays();
const messages: TripMessage[] = [];
let footprints: ReturnType<typeof readUserData>['footprints'];
let logEntries: string[];

beforeAll(async () => {
  const program = new ChildProgram<TripInput, TripMessage>('recordTrip', rootDirectory);
  let startMs = getTripTime(0, 0);
  for (const endMs of KILL_TIMES) {
    messages.push(...(await program.runProcess({ directory, startMs, endMs, ...ROOM })).messages);
    startMs = endMs + RELAUNCH_DELAY_MS;
  }

  // Closing a database deletes its write-ahead log, which the tests search.
  const copyDirectory = path.join(rootDirectory, 'copy');
  fs.cpSync(directory, copyDirectory, { recursive: true });
  const app = await launchFileBackedApp(copyDirectory);
  footprints = readUserData(app).footprints.toReversed();
  logEntries = app.platform.diagnostics.readEntries();
  app.database.close();
}, 600_000);

function computeExpectedDays() {
  const days: { start: TruthTotals; end: TruthTotals; peakM: number }[] = [];
  for (const { t, altM, totals } of generateTruth(createTripScenario())) {
    const dayIndex = Math.floor((t - getTripTime(0, 0)) / DAY_MS);
    const day = (days[dayIndex] ??= { start: totals, end: totals, peakM: altM });
    day.end = totals;
    day.peakM = Math.max(day.peakM, altM);
  }
  return days;
}

function getMessage(dayIndex: number, elapsedH: number) {
  return messages.find(({ nowMs }) => nowMs === getTripTime(dayIndex, elapsedH))!;
}

it('records one footprint per day, with the UTC offset of its start', () => {
  expect(footprints.map(({ date, utcOffsetMin }) => [date, utcOffsetMin])).toEqual([
    ['2026-06-15', 120],
    ['2026-06-16', 120],
    ['2026-06-17', 120],
    ['2026-06-18', 60],
    ['2026-06-19', 60],
  ]);
});

it.each(['distanceM', 'ascentM', 'descentM'] as const)(
  'records %s within 5 percent of the truth on every day',
  (name) => {
    for (const [dayIndex, { start, end }] of expectedDays.entries()) {
      const ratio = footprints[dayIndex]![name] / (end[name] - start[name]);
      expect(Math.abs(ratio - 1)).toBeLessThan(0.05);
    }
  },
);

it('records every peak within 15 m, although each storm is worth 90 m of altitude', () => {
  for (const [dayIndex, { peakM }] of expectedDays.entries()) {
    expect(Math.abs(footprints[dayIndex]!.peakM - peakM)).toBeLessThan(15);
  }
});

it('warns in the two storm nights only', () => {
  const warnings = [0, 1, 2, 3].map((dayIndex) => getMessage(dayIndex, 18).hasStormWarning);

  expect(warnings).toEqual([true, false, true, false]);
});

it('retains under 1 byte per simulated second between the second and the fourth night', () => {
  const retainedBytes = getMessage(3, 20).liveBytes - getMessage(1, 20).liveBytes;

  expect(retainedBytes).toBeLessThan((2 * DAY_MS) / 1000);
});

it('logs no error', () => {
  expect(logEntries.filter((entry) => entry.includes('failed'))).toEqual([]);
});

it("writes the user's positions to disk, but no teammate's", () => {
  const teamPositions = messages.flatMap(({ members }) =>
    members.flatMap(({ position }) => position ?? []),
  );

  expect(teamPositions.length).toBeGreaterThan(100);
  expect(listFilesWithPositions(directory, footprints[0]!.points)).toContain('hikes.db');
  expect(listFilesWithPositions(directory, teamPositions)).toEqual([]);
});

it('writes no room code, name or member identifier to disk', () => {
  const members = messages.flatMap((message) => message.members);
  const texts = new Set([
    ...Object.values(ROOM),
    ...members.map(({ memberId }) => memberId),
    // A shorter name can occur by chance in megabytes of floats.
    ...members.map(({ displayName }) => displayName).filter((name) => name.length >= 5),
  ]);
  const bytes = Buffer.concat(readAllFiles(directory).map((file) => file.bytes));

  expect(texts).toContain('Priya');
  expect([...texts].filter((text) => bytes.includes(text))).toEqual([]);
});
