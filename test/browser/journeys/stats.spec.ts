import { expect, type Page } from '@playwright/test';

import { test } from './players';
import { playMatch } from '../../support/matches';
import { getElement, pressElement } from '../support';

const SCRUBBED_MATCH = /^(Beat|Lost to) \w/;
const TOUCH_STEP_COUNT = 5;

/** Touches the middle of the rating chart and moves by the given distances, without lifting the finger. */
async function dragOnChart(page: Page, deltaX: number, deltaY: number): Promise<void> {
  const box = await getElement(page, /^Rating chart/).boundingBox();
  if (!box) throw new Error('rating chart has no bounding box');
  const session = await page.context().newCDPSession(page);

  // The events are sent together: a delay after the first one would count as a long press.
  await Promise.all(
    Array.from({ length: TOUCH_STEP_COUNT + 1 }, (_, step) =>
      session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {
            x: box.x + box.width / 2 + (deltaX * step) / TOUCH_STEP_COUNT,
            y: box.y + box.height / 2 + (deltaY * step) / TOUCH_STEP_COUNT,
          },
        ],
      }),
    ),
  );
}

test.beforeEach(async ({ page, players: { maya, diego } }) => {
  for (const score of ['6-4', '4-6', '6-2', '6-3']) await playMatch(maya, diego, { score });
  await pressElement(page, 'Stats tab');
});

test('a sideways drag scrubs the rating chart', async ({ page }) => {
  await dragOnChart(page, -100, 0);

  await expect(getElement(page, SCRUBBED_MATCH)).toBeVisible();
});

test('a vertical drag on the rating chart scrolls the screen', async ({ page }) => {
  await dragOnChart(page, 0, -150);

  await expect(getElement(page, 'Tennis rating')).toBeVisible();
  await expect(getElement(page, 'Tennis rating')).not.toBeInViewport();
});
