import { openSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { type BuildOptions, context as createBuildContext } from 'esbuild';

import backendPackage from '../../backend/package.json';
import firebaseConfig from '../../firebase.dev.json';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PROJECT_ID } from '../environment';
import { startProcess, waitForServer } from './processes';

export const EMULATOR_LOG_PATH = 'emulators.log';
const LAN_CONFIG_PATH = 'firebase.lan.json';

const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/dist/index.js',
  bundle: true,
  platform: 'node',
  external: Object.keys(backendPackage.dependencies),
  logLevel: 'warning',
};

/** Writes a copy of the emulator configuration that listens on every interface, and returns its path. */
async function writeLanConfig(): Promise<string> {
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

interface EmulatorOptions {
  isLan?: boolean;
  /** Rebuilds the functions when their source changes; the emulator then reloads them. */
  isWatching?: boolean;
}

/** Resolves, once the emulators are ready, to a function that stops them. */
export async function startEmulators({ isLan = false, isWatching = false }: EmulatorOptions = {}): Promise<
  () => Promise<unknown>
> {
  const functionsBuild = await createBuildContext(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await (isWatching ? functionsBuild.watch() : functionsBuild.dispose());

  const configPath = isLan ? await writeLanConfig() : 'firebase.dev.json';
  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  const emulators = startProcess(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--config', configPath],
    {
      stdio: ['ignore', logFile, logFile],
      // In its own process group the CLI gets one stop signal; on a second one it exits and leaves Java running.
      detached: true,
      // Without a cap the emulator starts one worker process per concurrent request.
      env: { FUNCTIONS_EMULATOR_PARALLEL: '4' },
    },
  );

  // A callable answers a GET request with status 400 once it has loaded.
  await waitForServer(emulators, `${getFunctionsBaseUrl(LOOPBACK_HOST)}/runCommand`, 400);

  return function stopEmulators() {
    emulators.kill('SIGINT');
    return Promise.allSettled([emulators]);
  };
}
