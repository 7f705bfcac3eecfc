import { serveBrowserPreview } from './browserPreview';
import { checkIndexes } from './checkIndexes';
import { startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { runScript, startProcess } from './processes';

runScript(async () => {
  await startMailServer();
  await startEmulators();

  // These layers mostly wait for the emulators, so the preview builds in the meantime.
  await Promise.all([
    serveBrowserPreview(),
    startProcess('jest', ['--runInBand', '--selectProjects', 'unit', 'rules', 'backend']),
  ]);
  await startProcess('jest', ['--runInBand', '--selectProjects', 'ios', 'android']);
  await startProcess('playwright', ['test', '--project=journeys']);
  await checkIndexes();
});
