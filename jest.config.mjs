import { availableParallelism } from 'node:os';

/** Each worker holds the whole app in memory. */
const MAX_WORKER_COUNT = 4;

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
];

function buildTransformer(platform, { supportsReactCompiler }) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler };
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile/src'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setup.ts'],
    transform: {
      // As in Metro, the React Compiler transforms the app and not its dependencies.
      '/mobile/src/.+(?<!\\.test)\\.tsx?$': buildTransformer(platform, {
        supportsReactCompiler: true,
      }),
      '\\.[jt]sx?$': buildTransformer(platform, { supportsReactCompiler: false }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: [buildProject('ios'), buildProject('android')],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
