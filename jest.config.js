const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
};

function definePlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{adapters,app,features,shared}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  // The first test of a cold run also transforms the modules that it loads lazily.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'rules',
      testMatch: ['<rootDir>/src/{db,domain,repositories,services}/**/*.test.ts'],
    },
    definePlatformProject('ios'),
    definePlatformProject('android'),
  ],
};
