import { startEmulators } from './emulators';
import { runScript, startProcess } from './processes';

runScript(async () => {
  await startEmulators();
  await startProcess('jest', ['--verbose', 'test/backend/season'], { env: { SEASON_LENGTH: 'full' } });
});
