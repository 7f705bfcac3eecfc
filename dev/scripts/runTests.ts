import { serveBrowserPreview } from './browserPreview';
import { checkIndexes } from './checkIndexes';
import { startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { runScript, startProcess } from './processes';

async function runJest(...selection: string[]): Promise<void> {
  await startProcess('jest', ['--runInBand', ...selection]);
}

/** These layers process deadlines, which would affect one another's records, so they run in series. */
async function runDeadlineLayers(): Promise<void> {
  await runJest('--selectProjects', 'unit', 'rules', 'backend');
  await runJest('test/acceptance/', 'test/device/');
}

async function runInterfaceLayers(): Promise<void> {
  await runJest('test/screens/');
  await serveBrowserPreview();
  await startProcess('playwright', ['test', '--project=journeys']);
}

runScript(async () => {
  await startMailServer();
  await startEmulators();
  await Promise.all([runDeadlineLayers(), runInterfaceLayers()]);
  await checkIndexes();
});
