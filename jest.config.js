/** Packages that ship ES modules or JSX only, and so need Babel. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist', '<rootDir>/.output'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/__tests__/**/*.test.{ts,tsx}']),
    // Pure logic is the same on both platforms, so only rendered and device tests run twice.
    createProject('android', [
      '<rootDir>/__tests__/**/*.test.tsx',
      '<rootDir>/__tests__/services/device/*.test.ts',
    ]),
  ],
};
