const backendPackage = require('./backend/package.json');
const frontendPackage = require('./frontend/package.json');

// Tests and dev entries must load the product's own copy of each library, so they list none of their own.
const ignoreDependencies = Object.keys({ ...frontendPackage.dependencies, ...backendPackage.dependencies });

module.exports = {
  // Jest resolves this docblock path from the root.
  ignoreUnresolved: ['./test/support/timeZoneEnvironment.js'],
  workspaces: {
    '.': {
      entry: ['test/**/*.{test,spec}.{ts,tsx}', 'test/support/timeZoneEnvironment.js'],
      // @babel/core is listed to hold the presets' peer at version 7.
      ignoreDependencies: [...ignoreDependencies, '@babel/core'],
    },
    domain: { entry: ['src/**/*.test.ts'], includeEntryExports: true },
    backend: { entry: ['src/index.ts'] },
    // expo-font needs expo-asset as a peer.
    frontend: { entry: ['src/**/*.test.ts'], ignoreDependencies: ['expo-asset'] },
    dev: { entry: ['**/*.test.ts'], ignoreDependencies },
    'dev/*': { ignoreDependencies },
  },
};
