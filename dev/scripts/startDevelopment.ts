import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { createServerContext } from '../../backend/src/core/createServerContext';
import { processDeadlines } from '../../backend/src/processDeadlines';
import { connectAdminSdk } from '../connectAdminSdk';
import { BROWSER_PREVIEW_URL, LOOPBACK_HOST, PORTS } from '../environment';
import { EMULATOR_LOG_PATH, startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { runScript, startProcess, waitForServer } from './processes';
import { devBackendServices } from '../functions/services';
import { DEMO_PASSWORD, getDemoEmail } from '../seed/logins';
import { seedDemoData } from '../seed/seedDemoData';

const DEADLINE_INTERVAL_MS = 15_000;

async function startExpo(projectDirectory: string, port: number, extraArgs: string[]): Promise<void> {
  const expo = startProcess('expo', ['start', '--port', String(port), ...extraArgs], {
    cwd: projectDirectory,
  });
  await waitForServer(expo, `http://localhost:${port}/status`);
}

function printInstructions(host: string, isLan: boolean): void {
  const phoneHint = isLan
    ? 'in Expo Go, on the same Wi-Fi'
    : 'in a simulator; for a real phone: npm run dev -- --lan';
  console.log(`
Crosscourt is running. Ctrl-C stops everything.
  Browser   ${BROWSER_PREVIEW_URL}
  Phone     exp://${host}:${PORTS.phone} (${phoneHint})
  Sign in   ${getDemoEmail('maya')} (player) or ${getDemoEmail('sofia')} (organiser), password ${DEMO_PASSWORD}
            Any other address makes a new account. Sign-in codes are printed here.
  Logs      ${EMULATOR_LOG_PATH}
`);
}

runScript(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = isLan ? (await lanNetwork()).address : LOOPBACK_HOST;
  const hostArgument = isLan ? '--lan' : '--localhost';
  process.env.EXPO_PUBLIC_EMULATOR_HOST = host;

  console.log('Starting the emulators…');
  await startMailServer((email) => console.log(`E-mail to ${email.to}: ${email.subject}`));
  await Promise.all([
    startEmulators({ isLan, isWatching: true }),
    startExpo('dev/phone', PORTS.phone, ['--go', hostArgument]),
    startExpo('dev/browser', PORTS.browser, [hostArgument]),
  ]);

  console.log('Seeding the demo club…');
  connectAdminSdk();
  await seedDemoData();
  printInstructions(host, isLan);

  for (;;) {
    await sleep(DEADLINE_INTERVAL_MS);
    await processDeadlines(createServerContext(devBackendServices, Date.now()));
  }
});
