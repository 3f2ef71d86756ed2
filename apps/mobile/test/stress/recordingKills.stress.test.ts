import fs from 'node:fs';
import path from 'node:path';

import { DEFAULT_START, generateTruth, Random } from '@hiking/simulator';
import { addTotals, ZERO_TOTALS } from '@hiking/tracker';

import { launchFileBackedApp } from '../../dev/node/launchFileBackedApp';
import { readUserData } from '../backup/backupActions';
import { listIntegrityErrors } from '../backup/inspectDatabase';
import { ChildProgram } from './ChildProgram';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import type { WalkInput, WalkMessage } from './processes/recordWalk';
import { LONG_WALK } from './scenarios';

const KILL_COUNT = 200;
const RELAUNCH_DELAY_MS = 2000;
const MAX_EXTRA_DISTANCE_M = 50;
/** From 3 m below the last point to 3 m above it. */
const MAX_EXTRA_ASCENT_M = 6;

const rootDirectory = createTemporaryDirectory();
const directory = path.join(rootDirectory, 'phone');

type StoredFootprints = ReturnType<typeof readUserData>['footprints'];

const results: (Awaited<ReturnType<typeof inspectCopy>> & { wasKilled: boolean })[] = [];
const committedPointTimes = new Set<number>();
let finalFootprints: StoredFootprints;

/** Totals include the movement since the last point, which is too small to save the next one. */
function hasConsistentTotals({ points, ...footprint }: StoredFootprints[number]) {
  const { cumulative, pointIndex, segmentIndex } = points.at(-1)!;
  const extraDistanceM = footprint.distanceM - cumulative.distanceM;
  const extraAscentM = footprint.ascentM - cumulative.ascentM;
  return (
    footprint.pointCount === points.length &&
    footprint.pointCount === pointIndex + 1 &&
    footprint.segmentCount === segmentIndex + 1 &&
    points.every(({ altM }) => altM <= footprint.peakM + 1e-6) &&
    extraDistanceM >= 0 &&
    extraDistanceM < MAX_EXTRA_DISTANCE_M &&
    extraAscentM >= 0 &&
    extraAscentM < MAX_EXTRA_ASCENT_M
  );
}

/** Opens a copy, so that the next process still has to recover the write-ahead log itself. */
async function inspectCopy() {
  const copyDirectory = path.join(rootDirectory, 'copy');
  fs.cpSync(directory, copyDirectory, { recursive: true });
  const app = await launchFileBackedApp(copyDirectory);
  const integrityErrors = listIntegrityErrors(app.database);
  finalFootprints = readUserData(app).footprints;
  app.database.close();
  fs.rmSync(copyDirectory, { recursive: true });

  const pointTimes = finalFootprints.flatMap(({ points }) => points.map(({ t }) => t));
  const uniquePointTimes = new Set(pointTimes);
  return {
    integrityErrors,
    lostPointCount: committedPointTimes.difference(uniquePointTimes).size,
    duplicatePointCount: pointTimes.length - uniquePointTimes.size,
    inconsistentFootprints: finalFootprints
      .filter((footprint) => !hasConsistentTotals(footprint))
      .map(({ points, ...summary }) => ({ summary, lastPoint: points.at(-1) })),
  };
}

// Half of the kills come from a timer, at any instruction. Half land inside a transaction.
beforeAll(async () => {
  const program = new ChildProgram<WalkInput, WalkMessage>('recordWalk', rootDirectory);
  const random = new Random(1);
  let startMs = DEFAULT_START.t;
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const killDelayMs = random.drawUniform(0, 80);
    const killAtWriteCount = Math.ceil(random.drawUniform(1, 60));
    const { messages, wasKilled } = await (killIndex % 2 === 0
      ? program.runProcess({ directory, startMs }, { killDelayMs })
      : program.runProcess({ directory, startMs, killAtWriteCount }));
    for (const { lastPointT } of messages) if (lastPointT) committedPointTimes.add(lastPointT);
    startMs = (messages.at(-1)?.nowMs ?? startMs) + RELAUNCH_DELAY_MS;
    results.push({ ...(await inspectCopy()), wasKilled });
  }
}, 900_000);

it('kills 200 processes that commit points', () => {
  expect(results.filter(({ wasKilled }) => wasKilled)).toHaveLength(KILL_COUNT);
  expect(committedPointTimes.size).toBeGreaterThan(2 * KILL_COUNT);
});

it('passes the integrity check after every kill', () => {
  expect(results.flatMap(({ integrityErrors }) => integrityErrors)).toEqual([]);
});

it('loses no committed point', () => {
  expect(results.filter(({ lostPointCount }) => lostPointCount > 0)).toEqual([]);
});

it('duplicates no point', () => {
  expect(results.filter(({ duplicatePointCount }) => duplicatePointCount > 0)).toEqual([]);
});

it('has totals that agree with the points after every kill', () => {
  expect(results.flatMap(({ inconsistentFootprints }) => inconsistentFootprints)).toEqual([]);
});

it.each(['distanceM', 'ascentM'] as const)('ends with %s within 3 percent of the truth', (name) => {
  const { endedAt } = finalFootprints[0]!;
  const expectedTotals = generateTruth(LONG_WALK).find(({ t }) => t >= endedAt)!.totals;

  const totals = finalFootprints.reduce(addTotals, ZERO_TOTALS);

  expect(Math.abs(totals[name] / expectedTotals[name] - 1)).toBeLessThan(0.03);
});
