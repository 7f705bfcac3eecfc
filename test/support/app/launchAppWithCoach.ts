import { connectFunctionsEmulator } from 'firebase/functions';

import { launchApp } from './launchApp';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { askCoachAs } from '../coach';
import { startLoopbackServer } from '../loopbackServer';

/**
 * Launches the app with its `askCoach` calls served by the real handler in this process, because the
 * Functions emulator cannot be handed `coachClient`. Other callables are unavailable.
 */
export async function launchAppWithCoach(coachClient, options) {
  const port = await startLoopbackServer(async ({ body }, response) => {
    try {
      await askCoachAs(options.player, coachClient, body.data);
      response.end(JSON.stringify({ result: null }));
    } catch ({ message, code, details }) {
      const error = { status: 'FAILED_PRECONDITION', message, details: { code, details } };
      response.writeHead(400).end(JSON.stringify({ error }));
    }
  });

  const app = await launchApp(options);
  connectFunctionsEmulator(app.services.firebase.functions, LOOPBACK_HOST, port);
  return app;
}
