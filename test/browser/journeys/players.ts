import { test as baseTest } from '@playwright/test';

import { connectAdminSdk } from '../../../dev/connectAdminSdk';
import { createOpponents } from '../../support/matches';
import { TEST_PASSWORD } from '../../support/server';
import { openPreview, setOffline, signInWithPassword } from '../support';

connectAdminSdk();

/** Provides `players`: Maya, who is signed in on `page`, and her contact Diego. */
export const test = baseTest.extend({
  async players({ page }, provideFixture) {
    const players = await createOpponents();
    await openPreview(page);
    await signInWithPassword(page, players.maya.email, TEST_PASSWORD);
    await provideFixture(players);
  },
});

/** Lets the next call whose URL or body includes `name` reach the server, then cuts the connection before its reply. */
export async function cutConnectionDuring(page, name) {
  let isCut = false;

  await page.route('**/us-central1/*', async (route, request) => {
    if (isCut || !`${request.url()} ${request.postData()}`.includes(name)) return route.continue();
    isCut = true;

    await setOffline(page, true);
    await fetch(request.url(), { method: 'POST', headers: request.headers(), body: request.postData() });
    return route.abort();
  });
}
