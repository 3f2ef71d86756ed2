import fs from 'node:fs';
import { getHeapSpaceStatistics } from 'node:v8';

import type { SqlDatabase, SqlValue } from '../../src/platform/database/SqlDatabase';
import type { PlatformServices } from '../../src/platform/PlatformServices';

// The functions that a process of `ChildProgram` calls.

const [inputJson, messagePath] = process.argv.slice(2);

export function readInput<Input>() {
  return JSON.parse(inputJson!) as Input;
}

export function reportStart() {
  fs.writeSync(1, 'started\n');
}

/** Synchronous, so that a message survives a kill that follows it. */
export function sendMessage<Message>(message: Message) {
  fs.appendFileSync(messagePath!, `${JSON.stringify(message)}\n`);
}

export function killProcess() {
  process.kill(process.pid, 'SIGKILL');
}

/** The size of the reachable JavaScript objects and buffers, without compiled code. */
export function measureLiveBytes() {
  // Buffers that one collection finds unreachable are released by the start of the next.
  globalThis.gc!();
  globalThis.gc!();
  return getHeapSpaceStatistics()
    .filter((space) => !/code|trusted/.test(space.space_name))
    .reduce((sum, space) => sum + space.space_used_size, process.memoryUsage().arrayBuffers);
}

/** Counts the statements inside transactions, and kills the process at `killAtWriteCount`. */
export function countWrites(platform: PlatformServices, killAtWriteCount?: number) {
  const counter = { writeCount: 0 };
  const database = observeTransactions(platform.openDatabase(), () => {
    if (++counter.writeCount === killAtWriteCount) killProcess();
  });
  platform.openDatabase = () => database;
  return counter;
}

/** Calls `onWrite` after each statement that is written inside a transaction. */
function observeTransactions(database: SqlDatabase, onWrite: () => void): SqlDatabase {
  let isInTransaction = false;
  return {
    ...database,
    execSync(sql: string) {
      database.execSync(sql);
      if (isInTransaction) onWrite();
    },
    runSync(sql: string, parameters: SqlValue[]) {
      database.runSync(sql, parameters);
      if (isInTransaction) onWrite();
    },
    withTransactionSync(task: () => void) {
      isInTransaction = true;
      try {
        database.withTransactionSync(task);
      } finally {
        isInTransaction = false;
      }
    },
  };
}
