import { setTimeout as sleep } from 'node:timers/promises';

import execa, { type ExecaChildProcess, type Options } from 'execa';

/** Keeps Expo, the Firebase CLI and the Admin SDK from contacting anything outside this machine. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

type ProcessOptions = Omit<Options, 'env'> & { env?: Record<string, string> };

const runningProcesses = new Set<ExecaChildProcess>();

/** Starts a child process that `runScript` stops when the script ends. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ExecaChildProcess {
  const childProcess = execa(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    preferLocal: true,
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });

  runningProcesses.add(childProcess);
  void Promise.allSettled([childProcess]).then(() => runningProcesses.delete(childProcess));
  return childProcess;
}

/** Waits until `url` answers with `expectedStatus`. Throws if `server` exits first. */
export async function waitForServer(
  server: ExecaChildProcess,
  url: string,
  expectedStatus = 200,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;

  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.status === expectedStatus) return;
    await Promise.race([sleep(POLL_INTERVAL_MS), server]);
  }
  throw new Error(`${url} did not answer with status ${expectedStatus} within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Runs `main` until it ends, fails or is interrupted, then stops every child process and exits. */
export function runScript(main: () => Promise<unknown>): void {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  void Promise.race([main().then(() => 0), interruption])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      for (const childProcess of runningProcesses)
        childProcess.kill('SIGTERM', { forceKillAfterTimeout: SHUTDOWN_TIMEOUT_MS });
      await Promise.allSettled(runningProcesses);
      process.exit(exitCode);
    });
}
