// The same zone on every machine, and not UTC, which would hide a shifted calendar date.
process.env.TZ = 'Europe/Moscow';

// renderRouter always calls jest.useFakeTimers(), but network I/O needs real timers.
// `hrtime` is left out, because Jest fakes every API when doNotFake lists all of them.
const REAL_TIMER_APIS = [
  'Date',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

const UNTRANSPILED_PACKAGES = ['uuid', '@shopify/flash-list', 'marked', 'supercluster', 'kdbush'];

function createNativeProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [allowListPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/tests/node/'],
    testEnvironment: '<rootDir>/tests/support/jest/environment.js',
    fakeTimers: { doNotFake: REAL_TIMER_APIS },
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.js'],
    transformIgnorePatterns: [
      allowListPattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    transform: {
      ...preset.transform,
      '\\.css$': ['<rootDir>/tests/support/jest/cssTransformer.js', { platform }],
    },
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/tests/node'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [createNativeProject('ios'), createNativeProject('android'), nodeProject],
};
