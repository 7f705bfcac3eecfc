import { serveBrowserPreview } from './browserPreview';
import { startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { runScript, startProcess } from './processes';

runScript(async () => {
  await startMailServer();
  await Promise.all([startEmulators(), serveBrowserPreview()]);

  await startProcess('jest', ['--runInBand']);
  await startProcess('playwright', ['test', '--project', 'journeys']);
});
