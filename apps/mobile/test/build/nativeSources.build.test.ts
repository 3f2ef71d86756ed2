import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FakeAndroid } from '../native/FakeAndroid';
import { FakeIos } from '../native/FakeIos';
import { findSyntaxErrors } from './findSyntaxErrors';
import { APP_DIRECTORY, runCommand } from './runCommand';

const MODULE_DIRECTORY = path.join(APP_DIRECTORY, 'modules/hiking-sensors');

function readSource(file: string) {
  return readFileSync(path.join(MODULE_DIRECTORY, file), 'utf8');
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

describe.each([
  ['swift', '**/*.swift', FakeIos],
  ['kotlin', '**/*.kt', FakeAndroid],
] as const)('%s', (language, pattern, FakeSystem) => {
  const files = globSync(pattern, { cwd: MODULE_DIRECTORY });

  it.each(files)('parses %s', (file) => {
    expect(findSyntaxErrors(language, readSource(file))).toEqual([]);
  });

  it('detects a missing closing brace', () => {
    const truncatedSource = readSource(files[0]!).replace(/\}([^}]*)$/, '$1');

    expect(findSyntaxErrors(language, truncatedSource)).not.toEqual([]);
  });

  it('exports the functions that the adapter tests use', () => {
    const source = files.map(readSource).join('\n');
    const { addListener, ...expectedFunctions } = new FakeSystem().hikingSensors;

    const functionNames = [...source.matchAll(/Function(?:<\w+>)?\("(\w+)"\)/g)].map(
      ([, name]) => name,
    );

    expect(functionNames.sort()).toEqual(Object.keys(expectedFunctions).sort());
  });
});

describe('autolinking', () => {
  it.each(['apple', 'android'])('finds the module on %s', (platform) => {
    const { modules } = runAutolinking('resolve', platform);

    expect(JSON.stringify(modules)).toContain('HikingSensorsModule');
  });

  it('links react-native-maps on iOS only', () => {
    const platforms = ['ios', 'android'].filter(
      (platform) =>
        'react-native-maps' in runAutolinking('react-native-config', platform).dependencies,
    );

    expect(platforms).toEqual(['ios']);
  });
});
