import { expect, type Locator, type Page } from '@playwright/test';

import { DEMO_PASSWORD, getDemoEmail } from '../../dev/seed/logins';

export type ElementName = string | RegExp;

const PHONE_INSETS = { top: 47, bottom: 34 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };
const LAYOUT_DELAY_MS = 200;

/** Returns the last visible element whose accessibility label or text is `name`. */
export function getElement(page: Page, name: ElementName): Locator {
  return page
    .getByLabel(name, { exact: true })
    .or(page.getByText(name, { exact: true }))
    .and(page.locator(':not([aria-hidden=true], [aria-hidden=true] *)'))
    .filter({ visible: true })
    .last();
}

/** Presses each named element in turn. */
export async function pressElement(page: Page, ...names: ElementName[]): Promise<void> {
  for (const name of names) await getElement(page, name).click();
}

export async function typeText(page: Page, label: ElementName, text: string): Promise<void> {
  await getElement(page, label).fill(text);
}

export async function enterScore(page: Page, score: string): Promise<void> {
  await pressElement(page, ...score.split(/[- ]/).map((value) => `Enter ${value}`));
}

/** Opens the preview at `path`, such as "/match/tennis-3", with a phone's safe areas. */
export async function openPreview(page: Page, path = '/'): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  page.on('pageerror', (error) => console.error(error));
  await page.goto(path);
}

export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  // Chromium fires no event of its own on a machine that has no network interface.
  await page.evaluate(
    (eventName) => window.dispatchEvent(new Event(eventName)),
    isOffline ? 'offline' : 'online',
  );
}

export async function signInWithPassword(page: Page, email: string, password: string): Promise<void> {
  await typeText(page, 'E-mail', email);
  await pressElement(page, 'Use a password');
  await typeText(page, 'Password', password);
  await pressElement(page, 'Sign in');
  await expect(getElement(page, 'Welcome back')).toBeHidden();
}

export async function openAsDemoPlayer(page: Page, playerId: string, path = '/'): Promise<void> {
  await openPreview(page, path);
  await signInWithPassword(page, getDemoEmail(playerId), DEMO_PASSWORD);
}

/** Once `expectedName` is visible, writes the screen to screenshots/{light,dark}-{390,320}/`name`.png. */
export async function captureScreen(page: Page, name: string, expectedName: ElementName): Promise<void> {
  await expect(getElement(page, expectedName)).toBeVisible();
  await expect(page.getByText('…', { exact: true }).filter({ visible: true })).toHaveCount(0);

  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await getElement(page, expectedName).scrollIntoViewIfNeeded();
      await page.screenshot({ path: `screenshots/${colorScheme}-${viewport.width}/${name}.png` });
    }
  }
}
