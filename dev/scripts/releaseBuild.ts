import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { calculateSum, removeDuplicates } from '@crosscourt/domain';

import { OFFLINE_ENVIRONMENT } from './processes';

export const MAX_APP_BYTES = 8_500_000;

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** Runs a build tool with the settings of a made-up Firebase project, and returns its output. */
export function runReleaseTool(cwd: string, command: string, ...args: string[]): string {
  const env: NodeJS.ProcessEnv = {
    ...process.env,
    ...OFFLINE_ENVIRONMENT,
    NODE_ENV: 'production',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'example-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
    EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
  };
  return execFileSync(command, args, { cwd, env, encoding: 'utf8', maxBuffer: Infinity });
}

/** Exports the production entry. `byteCount` is the size of its Hermes bytecode and assets. */
export function exportApp(platform: Platform): { bundlePath: string; byteCount: number } {
  const outputDirectory = resolve('frontend/dist', platform);
  runReleaseTool(
    'frontend',
    'npx',
    'expo',
    'export',
    `--platform=${platform}`,
    '--output-dir',
    outputDirectory,
    '--source-maps',
  );

  const metadata = JSON.parse(
    readFileSync(resolve(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  const { bundle, assets } = metadata.fileMetadata[platform];
  const filePaths = removeDuplicates([bundle, ...assets.map((asset) => asset.path)]);

  return {
    bundlePath: resolve(outputDirectory, bundle),
    byteCount: calculateSum(filePaths.map((filePath) => statSync(resolve(outputDirectory, filePath)).size)),
  };
}
