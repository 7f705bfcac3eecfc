import { connectAdminSdk } from '../connectAdminSdk';
import { serveBrowserPreview } from './browserPreview';
import { startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { runScript, startProcess } from './processes';
import { seedDemoData } from '../seed/seedDemoData';

runScript(async () => {
  await startMailServer();
  connectAdminSdk();
  await Promise.all([startEmulators().then(seedDemoData), serveBrowserPreview()]);

  await startProcess('playwright', ['test', '--project=screenshots', ...process.argv.slice(2)]);
});
