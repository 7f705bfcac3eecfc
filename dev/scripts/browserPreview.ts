import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { PORTS } from '../environment';
import { startProcess } from './processes';

/** Builds the browser preview as a release bundle and serves it on loopback. */
export async function serveBrowserPreview(): Promise<void> {
  await startProcess('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev/browser',
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = createServer(sirv('dev/browser/dist', { single: true, etag: true }));
  await once(server.listen(PORTS.browser, 'localhost'), 'listening');
}
