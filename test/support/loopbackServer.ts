import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/environment';

const runningServers = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Serves JSON requests with `handleRequest` until the test ends, and returns the port. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(async (request, response) => {
    await handleRequest(
      { url: request.url, headers: request.headers, body: await readJson(request) },
      response,
    );
  });
  runningServers.push(server);

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server.address().port;
}
