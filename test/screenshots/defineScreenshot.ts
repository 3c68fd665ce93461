import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../support/previewPage';
import { listUndersizedControls } from './pageLayout';
import type { ScreenshotOptions } from './screenshotOptions';

const OUTPUT_DIRECTORY = 'build/screenshots';
const START_TIME = new Date('2027-01-09T09:41:00-05:00');
const LAYOUT_DELAY_MS = 350;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/**
 * Saves `NAME.WIDTH-SCHEME.png` of the state that `reachState` leaves, in each size and scheme,
 * and checks the size of its touch targets.
 */
export function defineScreenshot(
  name: string,
  { scenario, ...parameters }: ScreenshotOptions,
  reachState?: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    await page.clock.install({ time: START_TIME });
    await openApp(page, scenario, parameters);
    await reachState?.(page);
    await page.evaluate(() => document.fonts.ready);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}-${colorScheme}.png`,
        });
      }
      expect.soft(await listUndersizedControls(page)).toEqual([]);
    }
  });
}
