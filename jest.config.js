const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const { availableParallelism } = require('node:os');

/** Bounds the memory use: each worker loads React Native and CanvasKit. */
const MAX_WORKER_COUNT = 4;

/** Packages that are published as ES modules only, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  '@mapbox',
  '@maplibre',
  '@shopify',
  'd3-[a-z]+',
  'fast-check',
  'flatbush',
  'flatqueue',
  'geodesy',
  'internmap',
  'mobx',
  'pbf',
  'pure-rand',
  'saxen',
  'suncalc',
].join('|');

/** Large packages without Flow types. SWC transforms them in a fraction of Babel's time. */
const SWC_PACKAGES = `${ES_MODULE_PACKAGES}|expo-router|react-native-(gesture-handler|reanimated)`;

const SWC_TRANSFORMER = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', tsx: true },
      transform: { react: { runtime: 'automatic' } },
    },
  },
];

/** Reading a global is slow in Jest's sandbox, unless it is injected into each module. */
const INJECTED_GLOBALS = ['Array', 'Math', 'Number', 'Object'];

/** Jest's default cleanup can overflow the stack in a later test file. */
const ENVIRONMENT_OPTIONS = { globalsCleanup: 'off' };

/** Suites outside `npm test`. A file named `*.SUITE.test.ts` belongs to the project `SUITE`. */
const EXTRA_SUITES = ['browser', 'build', 'conformance', 'stress'];

function createNodeProject(displayName, testMatch, excludedSuffixes = []) {
  return {
    displayName,
    testMatch,
    testEnvironmentOptions: ENVIRONMENT_OPTIONS,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    testPathIgnorePatterns: [
      '/node_modules/',
      ...excludedSuffixes.map((suffix) => `\\.${suffix}\\.test\\.ts$`),
    ],
    transform: { '\\.m?[jt]s$': SWC_TRANSFORMER },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  };
}

function createNativeProject(platform, preset, testMatch) {
  const { passWithNoTests, watchPlugins, ...projectOptions } = preset;
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...projectOptions,
    displayName: platform,
    testMatch: [`**/*.${platform}.test.ts?(x)`, ...testMatch],
    testPathIgnorePatterns: ['/node_modules/', platform === 'ios' ? '\\.android\\.' : '\\.ios\\.'],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    testEnvironment: '<rootDir>/apps/mobile/test/setup/SkiaEnvironment.js',
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, ...ENVIRONMENT_OPTIONS },
    resolver: '<rootDir>/apps/mobile/test/setup/resolveModule.js',
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/apps/mobile/test/setup/mockWorklets.ts',
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    transform: {
      [`/node_modules/(${SWC_PACKAGES})/.*\\.m?[jt]sx?$`]: SWC_TRANSFORMER,
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['**/*.test.ts'], ['ios', 'android', ...EXTRA_SUITES]),
    createNativeProject('ios', iosPreset, ['**/*.test.tsx']),
    createNativeProject('android', androidPreset, ['**/test/acceptance/*.test.tsx']),
    createNodeProject('conformance', ['**/*.conformance.test.ts']),
    createNodeProject('stress', ['**/*.stress.test.ts']),
    createNodeProject('build', ['**/*.build.test.ts']),
    {
      ...createNodeProject('browser', ['**/*.browser.test.ts']),
      globalSetup: '<rootDir>/apps/mobile/test/browser/startPreviewServer.ts',
      globalTeardown: '<rootDir>/apps/mobile/test/browser/stopPreviewServer.ts',
    },
  ],
};
