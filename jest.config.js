// Packages that publish ES modules or JSX, as name prefixes.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  '@dr.pogodin/react-native-fs',
  '@formatjs',
  'lucide-react-native',
  'victory',
  'd3-',
  'internmap',
];

const createProject = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file transforms React Native, which is slow with a cold cache.
  testTimeout: 120_000,
  // A worker retains memory from each file. At 2 GB it needs more than Jest's 500 ms to exit, which
  // Jest reports as a leaked handle.
  workerIdleMemoryLimit: '400MB',
};
