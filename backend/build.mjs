import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// Deployment uploads this directory alone, so whatever package.json does not list is inlined.
await build({
  entryPoints: ['src/index.ts'],
  outfile: 'dist/index.js',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  external: Object.keys(dependencies),
});
