const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'marked',
  '@kingstinct',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/test/support/nodeTransformer.js' },
};

const serverProject = { ...nodeProject, setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'] };

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/app/environment.js',
    resolver: '<rootDir>/test/support/app/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/app/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    testMatch,
  };
}

const crossPlatformTests = [
  '<rootDir>/test/acceptance/**/*.test.tsx',
  '<rootDir>/test/device/**/*.test.ts?(x)',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/{domain,frontend,dev}/**/*.test.ts'] },
    { ...nodeProject, displayName: 'release', testMatch: ['<rootDir>/test/release/**/*.test.ts'] },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/test/rules/**/*.test.ts'] },
    { ...serverProject, displayName: 'backend', testMatch: ['<rootDir>/test/backend/**/*.test.ts'] },
    createAppProject('ios', [...crossPlatformTests, '<rootDir>/test/screens/**/*.test.tsx']),
    createAppProject('android', crossPlatformTests),
  ],
};
